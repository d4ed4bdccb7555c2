<resources>
    <string name="channel_notices">Recogidas y llegadas</string>
    <string name="channel_tracking">Viaje en curso</string>
</resources>
