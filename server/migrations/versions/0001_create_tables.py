"""Create the tables for accounts, sign-in and records."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", "name", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_requested_at IS NOT NULL)",
            name=op.f("ck_users_email_until_deleted"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_auth_sessions")),
    )
    op.create_table(
        "settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("reminder", sa.JSON(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id IN ('settings')", name=op.f("ck_settings_id_enum")),
        sa.CheckConstraint(
            "length(currency) BETWEEN 3 AND 3", name=op.f("ck_settings_currency_length")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_settings_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_settings")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_settings_user_id_version")),
    )
    op.create_table(
        "suppliers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rate_per_litre_minor", sa.BigInteger(), nullable=False),
        sa.Column("default_qty_ml", sa.Integer(), nullable=False),
        sa.Column("default_evening_qty_ml", sa.Integer(), nullable=True),
        sa.Column("sessions", sa.Text(), nullable=False),
        sa.Column("delivery_weekdays", sa.JSON(), nullable=False),
        sa.Column("schedule_start_date", sa.Date(), nullable=False),
        sa.Column("initial_balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "sessions IN ('morning', 'evening', 'both')", name=op.f("ck_suppliers_sessions_enum")
        ),
        sa.CheckConstraint(
            "default_evening_qty_ml % 50 = 0", name=op.f("ck_suppliers_default_evening_qty_ml_step")
        ),
        sa.CheckConstraint(
            "default_evening_qty_ml BETWEEN 50 AND 20000",
            name=op.f("ck_suppliers_default_evening_qty_ml_range"),
        ),
        sa.CheckConstraint(
            "default_qty_ml % 50 = 0", name=op.f("ck_suppliers_default_qty_ml_step")
        ),
        sa.CheckConstraint(
            "default_qty_ml BETWEEN 50 AND 20000", name=op.f("ck_suppliers_default_qty_ml_range")
        ),
        sa.CheckConstraint(
            "initial_balance_minor BETWEEN -1000000000 AND 1000000000",
            name=op.f("ck_suppliers_initial_balance_minor_range"),
        ),
        sa.CheckConstraint(
            "json_array_length(delivery_weekdays) BETWEEN 1 AND 7",
            name=op.f("ck_suppliers_delivery_weekdays_length"),
        ),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 40", name=op.f("ck_suppliers_name_length")),
        sa.CheckConstraint(
            "rate_per_litre_minor BETWEEN 1 AND 10000000",
            name=op.f("ck_suppliers_rate_per_litre_minor_range"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_suppliers_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_suppliers")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_suppliers_user_id_version")),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tombstones_users")),
        sa.PrimaryKeyConstraint("user_id", "id", "record_type", name=op.f("pk_tombstones")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_tombstones_user_id_version")),
    )
    op.create_table(
        "entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("session", sa.Text(), nullable=False),
        sa.Column("qty_ml", sa.Integer(), nullable=False),
        sa.Column("rate_minor", sa.BigInteger(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_rate_overridden", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'no_delivery') = (qty_ml = 0)", name=op.f("ck_entries_qty_matches_status")
        ),
        sa.CheckConstraint(
            "rate_minor > 0 OR is_rate_overridden OR status = 'no_delivery'",
            name=op.f("ck_entries_zero_rate_is_override"),
        ),
        sa.CheckConstraint(
            "session IN ('morning', 'evening')", name=op.f("ck_entries_session_enum")
        ),
        sa.CheckConstraint(
            "status IN ('delivered', 'no_delivery')", name=op.f("ck_entries_status_enum")
        ),
        sa.CheckConstraint(
            "amount_minor = (qty_ml * rate_minor + 500) / 1000",
            name=op.f("ck_entries_amount_is_derived"),
        ),
        sa.CheckConstraint("length(note) BETWEEN 0 AND 200", name=op.f("ck_entries_note_length")),
        sa.CheckConstraint("qty_ml % 50 = 0", name=op.f("ck_entries_qty_ml_step")),
        sa.CheckConstraint("qty_ml BETWEEN 0 AND 20000", name=op.f("ck_entries_qty_ml_range")),
        sa.CheckConstraint(
            "rate_minor BETWEEN 0 AND 10000000", name=op.f("ck_entries_rate_minor_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "supplier_id"],
            ["suppliers.user_id", "suppliers.id"],
            name=op.f("fk_entries_suppliers"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entries_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_entries")),
        sa.UniqueConstraint(
            "user_id",
            "supplier_id",
            "date",
            "session",
            name=op.f("uq_entries_user_id_supplier_id_date_session"),
        ),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_entries_user_id_version")),
    )
    op.create_table(
        "payments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("period_from", sa.Date(), nullable=True),
        sa.Column("period_to", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "method IN ('cash', 'bank', 'wallet', 'other')", name=op.f("ck_payments_method_enum")
        ),
        sa.CheckConstraint(
            "amount_minor BETWEEN 1 AND 10000000", name=op.f("ck_payments_amount_minor_range")
        ),
        sa.CheckConstraint("length(note) BETWEEN 0 AND 200", name=op.f("ck_payments_note_length")),
        sa.CheckConstraint("period_from <= period_to", name=op.f("ck_payments_period_order")),
        sa.ForeignKeyConstraint(
            ["user_id", "supplier_id"],
            ["suppliers.user_id", "suppliers.id"],
            name=op.f("fk_payments_suppliers"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_payments_user_id_version")),
    )
    op.create_table(
        "rate_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("rate_per_litre_minor", sa.BigInteger(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "rate_per_litre_minor BETWEEN 1 AND 10000000",
            name=op.f("ck_rate_changes_rate_per_litre_minor_range"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "supplier_id"],
            ["suppliers.user_id", "suppliers.id"],
            name=op.f("fk_rate_changes_suppliers"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rate_changes_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_rate_changes")),
        sa.UniqueConstraint(
            "user_id",
            "supplier_id",
            "effective_from",
            name=op.f("uq_rate_changes_user_id_supplier_id_effective_from"),
        ),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_rate_changes_user_id_version")),
    )


def downgrade() -> None:
    op.drop_table("rate_changes")
    op.drop_table("payments")
    op.drop_table("entries")
    op.drop_table("tombstones")
    op.drop_table("suppliers")
    op.drop_table("settings")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
