from dawam.gateways.mail import SmtpSettings

# The fake mail gateway never connects to it.
DEMO_RELAY = SmtpSettings(host="smtp.school.example", sender_address="dawam@school.example")
