from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.constraints import build_enum_check, build_length_check
from milkslate.sync.models import VersionedRow, build_version_index

SETTINGS_ID = "settings"


class Settings(VersionedRow):
    __tablename__ = "settings"
    __table_args__ = (
        build_version_index(),
        build_enum_check("id", [SETTINGS_ID]),
        build_length_check("currency", 3, 3),
    )

    currency: Mapped[str]
    # The phones schedule the reminders, so the server never queries inside this value.
    reminder: Mapped[dict[str, object]] = mapped_column(JSON)
