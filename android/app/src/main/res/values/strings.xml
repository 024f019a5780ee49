<resources>
  <string name="app_name" translatable="false">Premium Car</string>
  <!-- Put the server's PASSKEY_DOMAIN in place of api.example.com. -->
  <string name="asset_statements" translatable="false">[{\"include\": \"https://api.example.com/.well-known/assetlinks.json\"}]</string>
  <string name="rides_channel">Ride updates</string>
</resources>
