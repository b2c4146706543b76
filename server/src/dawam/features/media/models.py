from datetime import datetime
from uuid import UUID

from dawam.core.models import SchoolRecord


class Media(SchoolRecord, table=True):
    uploaded_by: UUID
    content_type: str
    is_attached: bool = False
    created_at: datetime
