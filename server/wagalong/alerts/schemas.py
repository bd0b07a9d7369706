from datetime import datetime
from uuid import UUID

from wagalong.push import PushNotification


class WagAlertView(PushNotification):
    dog_id: UUID
    sent_at: datetime
