<resources>
  <string name="rides_channel">乗車に関するお知らせ</string>
</resources>
