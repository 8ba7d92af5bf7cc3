<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="empty_title">Aún no hay resultados</string>
  <string name="empty_message">Calcule en el teléfono y toque «Enviar al reloj».</string>
  <string name="update_title">Actualice Kilovar</string>
  <string name="update_message">Actualice la aplicación en el reloj y en el teléfono, y vuelva a enviar.</string>
</resources>
