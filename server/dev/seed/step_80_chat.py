from datetime import datetime, timedelta

from dev.seed.company import Sample
from watchpost.chat.encryption import encrypt_text
from watchpost.chat.models import (
    Conversation,
    ConversationState,
    Message,
    MessageReport,
    ReportReason,
)
from watchpost.core.rows import add_row

# Each message is (sender, age in minutes, text).
_Script = list[tuple[str, int, str]]

_GROUP_SCRIPTS: dict[str, _Script] = {
    "park": [
        ("admin", 1_560, "From Monday, deliveries use Gate B until the main barrier is repaired."),
        ("jonas", 1_545, "Understood. I'll add it to the handover note."),
        ("priya", 54, "Gate B lock is stiff. Lift the handle first."),
        ("supervisor", 9, "Thanks. Jonas, the fuel store was skipped. All fine there?"),
        ("jonas", 6, "A lorry is blocking the way. I'll go back once it has left."),
    ],
    "clinic": [
        ("ingrid", 320, "The pharmacy gets a late delivery tonight, around 23:00."),
        ("leo", 305, "I'll be at the emergency entrance to let them in."),
    ],
    "mall": [
        ("amara", 2_950, "The parking deck lights on level 2 are out again."),
        ("sam", 2_900, "Selling two tickets for Saturday's match, best offer gets them."),
    ],
}
_DIRECT_SCRIPTS: dict[tuple[str, str], _Script] = {
    ("admin", "jonas"): [
        ("jonas", 1_700, "Could I get a new torch? Mine no longer holds a charge."),
        ("admin", 1_650, "Of course. Pick one up at the office before your next shift."),
    ],
    ("supervisor", "jonas"): [("supervisor", 130, "Can you show Greta the route on Thursday?")],
    ("admin", "supervisor"): [("supervisor", 42, "Next week's schedule is ready for a look.")],
}


def seed(sample: Sample) -> None:
    last_messages = {
        key: _add_conversation(sample, Conversation(site_id=sample.sites[key].id), script)
        for key, script in _GROUP_SCRIPTS.items()
    }
    for user_keys, script in _DIRECT_SCRIPTS.items():
        first_id, second_id = sorted(sample.users[key].id for key in user_keys)
        conversation = Conversation(first_user_id=first_id, second_user_id=second_id)
        _add_conversation(sample, conversation, script)

    add_row(Conversation(site_id=sample.sites["office"].id, active_at=_get_time(sample, 10_000)))
    add_row(
        MessageReport(
            message_id=last_messages["mall"].id,
            reporter_id=sample.users["amara"].id,
            reason=ReportReason.SPAM,
            created_at=_get_time(sample, 2_880),
        )
    )


def _get_time(sample: Sample, age_minutes: int) -> datetime:
    return sample.current_time - timedelta(minutes=age_minutes)


def _add_conversation(sample: Sample, conversation: Conversation, script: _Script) -> Message:
    """Each sender has read up to their own last message. Returns the last message."""
    add_row(conversation)
    messages = [
        add_row(
            Message(
                conversation_id=conversation.id,
                sequence=sequence,
                sender_id=sample.users[sender_key].id,
                ciphertext=encrypt_text(text),
                created_at=_get_time(sample, age_minutes),
            )
        )
        for sequence, (sender_key, age_minutes, text) in enumerate(script, start=1)
    ]
    conversation.last_sequence, conversation.active_at = len(messages), messages[-1].created_at
    for user_id, sequence in {message.sender_id: message.sequence for message in messages}.items():
        add_row(
            ConversationState(
                conversation_id=conversation.id, user_id=user_id, read_sequence=sequence
            )
        )
    return messages[-1]
