"""The texts of the demo threads and reply templates. Senders are personas from profiles.py."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from attachments.content import PreparedFile
from dev.demo.chat_files import draw_rash_photo, draw_skin_care_leaflet
from dev.demo.profiles import PatientProfile

HOUR_MINUTES = 60
DAY_MINUTES = 24 * HOUR_MINUTES


@dataclass(frozen=True)
class MessageScript:
    sender: str
    minutes_ago: int
    body: str
    is_internal: bool = False
    file: tuple[str, Callable[[], PreparedFile]] | None = None


@dataclass(frozen=True)
class ThreadScript:
    patient: str
    subject: str
    messages: list[MessageScript]
    recipient_role: str = "assistant"
    assignee: str | None = None
    forwarded_by: str | None = None
    unread_count: int = 0
    is_closed: bool = False
    is_from_triage: bool = False


# Patients who only write to the practice.
CHAT_PATIENTS = {
    "teacher": PatientProfile("Fatima", "el Idrissi", date(1979, 4, 17), "f.elidrissi"),
    "widower": PatientProfile("Henk", "Oosterhuis", date(1944, 10, 8), "h.oosterhuis"),
    "student": PatientProfile("Lisa", "Vermeulen", date(2004, 8, 26), "l.vermeulen"),
    "builder": PatientProfile("Marco", "Pinas", date(1973, 12, 3), "m.pinas"),
}

THREADS = [
    ThreadScript(
        "senior",
        "Swollen ankles",
        [
            MessageScript(
                "senior",
                19 * HOUR_MINUTES,
                "My ankles are swollen since the new tablets. I weigh 1 kg more than last "
                "week. Should I keep taking them?",
            ),
        ],
        recipient_role="gp",
        assignee="gp",
    ),
    ThreadScript(
        "patient",
        "Referral for physiotherapy",
        [
            MessageScript(
                "patient",
                16 * HOUR_MINUTES,
                "My physiotherapist did not get the referral. Could you send the letter again?",
            ),
            MessageScript(
                "gp", 50, "The last letter is still valid. Fine to resend.", is_internal=True
            ),
        ],
        assignee="assistant",
    ),
    ThreadScript(
        "teacher",
        "Blood test results",
        [
            MessageScript(
                "teacher",
                14 * HOUR_MINUTES,
                "I had blood taken on Thursday for my thyroid. Are the results in?",
            ),
            MessageScript(
                "colleague",
                35,
                "TSH is slightly raised. Does the dose need to change?",
                is_internal=True,
            ),
        ],
        recipient_role="gp",
        forwarded_by="colleague",
    ),
    ThreadScript(
        "widower",
        "Ear syringing",
        [
            MessageScript(
                "widower",
                4 * DAY_MINUTES,
                "I can hardly hear with my left ear. Can it be syringed?",
            ),
            MessageScript(
                "assistant",
                4 * DAY_MINUTES - 2 * HOUR_MINUTES,
                "Please use a few drops of olive oil for three days first, and then let us know.",
            ),
            MessageScript(
                "widower",
                11 * HOUR_MINUTES,
                "I have used the oil for three days now. When can I come?",
            ),
        ],
        assignee="assistant",
    ),
    ThreadScript(
        "child",
        "Earache",
        [
            MessageScript(
                "parent",
                52,
                "She has earache again. No fever, and she is drinking well. How "
                "long can I give paracetamol?",
            ),
        ],
        is_from_triage=True,
    ),
    ThreadScript(
        "builder",
        "Stitches",
        [
            MessageScript(
                "builder",
                75,
                "The hospital put four stitches in my hand a week ago. Can you take them out "
                "on Thursday?",
            ),
        ],
        assignee="colleague",
    ),
    ThreadScript(
        "traveller",
        "Travel vaccinations",
        [
            MessageScript(
                "traveller", 40, "Which vaccinations do I need for Peru? I leave in seven weeks."
            ),
        ],
    ),
    ThreadScript(
        "student",
        "Headaches on the pill",
        [
            MessageScript(
                "student",
                12,
                "I have had more headaches since I changed pills. Can I go back to the old one?",
            ),
        ],
        recipient_role="gp",
    ),
    ThreadScript(
        "patient",
        "Rash on my forearm",
        [
            MessageScript(
                "patient",
                110,
                "It started on Friday and itches at night.",
                file=("Forearm.jpg", draw_rash_photo),
            ),
            MessageScript(
                "gp",
                25,
                "It looks like irritated skin. This leaflet has some advice.",
                file=("Skin care.pdf", draw_skin_care_leaflet),
            ),
            MessageScript(
                "gp", 23, "Thanks for the photo. Please use the cream twice a day for a week."
            ),
        ],
        recipient_role="gp",
        assignee="gp",
        unread_count=2,
    ),
    ThreadScript(
        "senior",
        "Blood pressure readings",
        [
            MessageScript(
                "senior", 6 * DAY_MINUTES, "This week I measured 138/82, 134/80 and 140/84."
            ),
            MessageScript(
                "assistant",
                6 * DAY_MINUTES - 3 * HOUR_MINUTES,
                "Thank you, I have added them to your record. These readings are fine.",
            ),
        ],
        assignee="assistant",
    ),
    ThreadScript(
        "parent",
        "Change of pharmacy",
        [
            MessageScript(
                "parent",
                9 * DAY_MINUTES,
                "We have moved. Can our prescriptions go to the pharmacy on the square?",
            ),
            MessageScript(
                "colleague",
                9 * DAY_MINUTES - HOUR_MINUTES,
                "Certainly. I have changed it for you and your daughter.",
            ),
        ],
        assignee="colleague",
    ),
    ThreadScript(
        "patient",
        "Flu vaccination",
        [
            MessageScript(
                "patient",
                54 * DAY_MINUTES,
                "I missed the flu vaccination evening. Can I still get one?",
            ),
            MessageScript(
                "assistant", 54 * DAY_MINUTES - HOUR_MINUTES, "You are welcome on Thursday."
            ),
        ],
        assignee="assistant",
        is_closed=True,
    ),
]

TEMPLATES = {
    "Normal results": "Dear {name}, your results are in and they are normal. You do not need to do "
    "anything. Let us know if your complaints continue.",
    "Please book an appointment": "Dear {name}, we would like to see you about this. "
    "You can book a time under Appointments in the app.",
    "Please send a photo": "Dear {name}, could you send a sharp photo, taken in daylight? Tap the "
    "paperclip to add it.",
    "Passed on to the GP": "Dear {name}, I have passed your question on to the GP. "
    "Please call us if you feel worse in the meantime.",
    "Referral sent": "Dear {name}, we have sent your referral. You can make an appointment with "
    "them from tomorrow.",
}
