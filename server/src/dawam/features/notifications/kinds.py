from dataclasses import dataclass


@dataclass(frozen=True)
class PushText:
    """Shown on a locked phone, so it holds no student data. `{name}` inserts that parameter."""

    title: str
    body: str


@dataclass(frozen=True, kw_only=True)
class NotificationKind:
    """A feature declares its kinds in its `notifications.py`, and lists them in `registry.py`."""

    name: str
    ar: PushText
    en: PushText
