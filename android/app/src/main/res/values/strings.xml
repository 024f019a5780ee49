<resources>
  <string name="app_name">Premium Car</string>
</resources>