<resources>
  <string name="rides_channel">Novedades del viaje</string>
</resources>
