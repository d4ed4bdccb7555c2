<resources>
    <string name="app_name" translatable="false">Daylift</string>
    <string name="channel_notices">Pickups and arrivals</string>
    <string name="channel_tracking">Trip in progress</string>
</resources>
