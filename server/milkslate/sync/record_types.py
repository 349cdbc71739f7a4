"""Everything that differs between the record types."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import Table

from milkslate.database import get_table
from milkslate.entries.models import Entry, EntrySession
from milkslate.entries.schemas import EntryWriteSchema
from milkslate.fields import DATE_PATTERN, UUID_PATTERN
from milkslate.payments.models import Payment
from milkslate.payments.schemas import PaymentWriteSchema
from milkslate.settings.models import SETTINGS_ID, Settings
from milkslate.settings.schemas import SettingsWriteSchema
from milkslate.suppliers.models import RateChange, Supplier
from milkslate.suppliers.schemas import RateChangeWriteSchema, SupplierWriteSchema
from milkslate.sync.models import SYNC_COLUMN_NAMES, Tombstone
from milkslate.sync.schemas import WriteSchema


@dataclass(frozen=True)
class RecordType:
    name: str
    table: Table
    schema: WriteSchema
    id_pattern: str
    # If not empty, the id is these fields joined by "_", so two offline phones write one record.
    id_fields: tuple[str, ...] = ()

    @cached_property
    def data_column_names(self) -> list[str]:
        return [column.name for column in self.table.c if column.name not in SYNC_COLUMN_NAMES]


SETTINGS = RecordType("settings", get_table(Settings), SettingsWriteSchema(), SETTINGS_ID)
SUPPLIER = RecordType("supplier", get_table(Supplier), SupplierWriteSchema(), UUID_PATTERN)
PAYMENT = RecordType("payment", get_table(Payment), PaymentWriteSchema(), UUID_PATTERN)
RATE_CHANGE = RecordType(
    "rateChange",
    get_table(RateChange),
    RateChangeWriteSchema(),
    id_pattern=f"{UUID_PATTERN}_{DATE_PATTERN}",
    id_fields=("supplier_id", "effective_from"),
)
ENTRY = RecordType(
    "entry",
    get_table(Entry),
    EntryWriteSchema(),
    id_pattern=f"{UUID_PATTERN}_{DATE_PATTERN}_({'|'.join(EntrySession)})",
    id_fields=("supplier_id", "date", "session"),
)

# A type comes after the types that it references.
RECORD_TYPES = (SETTINGS, SUPPLIER, RATE_CHANGE, ENTRY, PAYMENT)
RECORD_TYPE_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}

TOMBSTONE_TABLE = get_table(Tombstone)
VERSIONED_TABLES = (*(record_type.table for record_type in RECORD_TYPES), TOMBSTONE_TABLE)
