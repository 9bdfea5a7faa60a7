"""Notification texts. They appear on a locked screen, so they name no person and no complaint."""

from accounts.models import Language
from notifications.models import NotificationKind

TITLE = "Nabij"

BODIES: dict[str, dict[str, str]] = {
    Language.ENGLISH: {
        NotificationKind.MESSAGE: "New message from your practice",
        NotificationKind.APPOINTMENT_CHANGED: "Your practice has updated an appointment",
        NotificationKind.APPOINTMENT_REMINDER: "Reminder: you have an appointment coming up",
        NotificationKind.VIDEO_REMINDER: "Your appointment starts soon",
        NotificationKind.CALL_READY: "Your practice is ready for you",
        NotificationKind.REPEAT_UPDATED: "Your practice has updated your request",
        NotificationKind.RECORD_UPDATED: "New information from your practice",
    },
    Language.DUTCH: {
        NotificationKind.MESSAGE: "Nieuw bericht van uw praktijk",
        NotificationKind.APPOINTMENT_CHANGED: "Uw praktijk heeft een afspraak bijgewerkt",
        NotificationKind.APPOINTMENT_REMINDER: "Herinnering: u hebt binnenkort een afspraak",
        NotificationKind.VIDEO_REMINDER: "Uw afspraak begint zo",
        NotificationKind.CALL_READY: "Uw praktijk is klaar voor u",
        NotificationKind.REPEAT_UPDATED: "Uw praktijk heeft uw aanvraag bijgewerkt",
        NotificationKind.RECORD_UPDATED: "Nieuwe informatie van uw praktijk",
    },
}

MAIL_FOOTERS: dict[str, str] = {
    Language.ENGLISH: "Open the Nabij app to see it. You cannot reply to this email.",
    Language.DUTCH: "Open de Nabij-app om het te bekijken. U kunt deze e-mail niet beantwoorden.",
}
