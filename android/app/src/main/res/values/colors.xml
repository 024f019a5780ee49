<resources>
  <color name="ground">#0D0D0E</color>
  <color name="accent">#CDB07A</color>
</resources>
