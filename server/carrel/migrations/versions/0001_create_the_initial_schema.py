"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("record_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("authors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("original_title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("original_authors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("isbns", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("call_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subjects", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("edition", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("publisher", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("other_titles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("other_subjects", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("catalog_items_pkey")),
        sa.UniqueConstraint("record_id", name=op.f("catalog_items_record_id_key")),
    )
    op.create_index(
        "catalog_items_newest_first_idx",
        "catalog_items",
        [sa.literal_column("year DESC NULLS LAST"), "id"],
        unique=False,
    )
    op.create_index(
        "catalog_items_search_vector_idx",
        "catalog_items",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("library_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("student", "faculty", "staff", name="membertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("max_renewals", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("external_id", name=op.f("members_external_id_key")),
        sa.UniqueConstraint("library_id", name=op.f("members_library_id_key")),
    )
    op.create_table(
        "mirror_queue",
        sa.Column("biblio_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("biblio_id", name=op.f("mirror_queue_pkey")),
    )
    op.create_table(
        "mirror_state",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("changes_queued_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("full_pass_cursor", sa.Integer(), nullable=True),
        sa.Column("full_pass_finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_run_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_success_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("mirror_state_pkey")),
    )
    op.create_table(
        "mirror_unreadable_records",
        sa.Column("biblio_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("biblio_id", name=op.f("mirror_unreadable_records_pkey")),
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("weekday_hours", postgresql.JSONB(), nullable=False),
        sa.Column("dated_hours", postgresql.JSONB(), nullable=False),
        sa.Column("beacons_failed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("rooms_pkey")),
        sa.UniqueConstraint("name", name=op.f("rooms_name_key")),
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("search_words_pkey")),
    )
    op.create_table(
        "sent_notices",
        sa.Column(
            "kind",
            sa.Enum(
                "holdReady", "dueSoon", "overdue", name="noticekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "source_id", "event_date", name=op.f("sent_notices_pkey")),
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("username", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_accounts_pkey")),
        sa.UniqueConstraint("username", name=op.f("staff_accounts_username_key")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("username", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kind", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("storage_key", sa.Uuid(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "finished",
                "failed",
                name="uploadstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("queued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Float(), nullable=False),
        sa.Column("failure", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("uploads_pkey")),
    )
    op.create_table(
        "account_syncs",
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column(
            "section",
            sa.Enum("current", "history", name="accountsection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("synced_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("account_syncs_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "section", name=op.f("account_syncs_pkey")),
    )
    op.create_table(
        "beacons",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("uuid", sa.Uuid(), nullable=False),
        sa.Column("major", sa.Integer(), nullable=False),
        sa.Column("minor", sa.Integer(), nullable=False),
        sa.Column(
            "zone",
            sa.Enum("entrance", "room", name="beaconzone", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("room_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("beacons_room_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("beacons_pkey")),
        sa.UniqueConstraint("uuid", "major", "minor", name=op.f("beacons_uuid_major_minor_key")),
    )
    op.create_table(
        "copies",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("barcode", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "available",
                "onLoan",
                "onHold",
                "missing",
                "unavailable",
                name="copystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["catalog_items.id"], name=op.f("copies_item_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("copies_pkey")),
        sa.UniqueConstraint("barcode", name=op.f("copies_barcode_key")),
        sa.UniqueConstraint("external_id", name=op.f("copies_external_id_key")),
    )
    op.create_index(op.f("copies_item_id_idx"), "copies", ["item_id"], unique=False)
    op.create_table(
        "daily_occupancy",
        sa.Column("room_id", sa.Integer(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.Column("occupied_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("daily_occupancy_room_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("room_id", "day", name=op.f("daily_occupancy_pkey")),
    )
    op.create_table(
        "member_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("member_sessions_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("member_sessions_pkey")),
    )
    op.create_index(
        op.f("member_sessions_member_id_idx"), "member_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "seats",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("room_id", sa.Integer(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("row", sa.Integer(), nullable=True),
        sa.Column("column", sa.Integer(), nullable=True),
        sa.Column(
            "features",
            postgresql.ARRAY(
                sa.Enum(
                    "power",
                    "window",
                    "accessible",
                    name="seatfeature",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("seats_room_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("seats_pkey")),
        sa.UniqueConstraint("room_id", "label", name=op.f("seats_room_id_label_key")),
    )
    op.create_table(
        "staff_actions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("username", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=True),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("staff_actions_member_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_actions_pkey")),
    )
    op.create_index(
        op.f("staff_actions_created_at_idx"), "staff_actions", ["created_at"], unique=False
    )
    op.create_index(
        op.f("staff_actions_member_id_idx"), "staff_actions", ["member_id"], unique=False
    )
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["staff_accounts.id"],
            name=op.f("staff_sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_sessions_pkey")),
    )
    op.create_index(
        op.f("staff_sessions_account_id_idx"), "staff_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "holds",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=True),
        sa.Column("item_title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("placed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "waiting",
                "ready",
                "cancelled",
                "fulfilled",
                "expired",
                name="holdstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("copy_id", sa.Integer(), nullable=True),
        sa.Column("pickup_by", sa.Date(), nullable=True),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("external_queue_position", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["copy_id"], ["copies.id"], name=op.f("holds_copy_id_fkey")),
        sa.ForeignKeyConstraint(["item_id"], ["catalog_items.id"], name=op.f("holds_item_id_fkey")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("holds_member_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("holds_pkey")),
        sa.UniqueConstraint(
            "member_id", "external_id", name=op.f("holds_member_id_external_id_key")
        ),
    )
    op.create_index(
        "holds_active_member_item_key",
        "holds",
        ["member_id", "item_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('waiting', 'ready') AND external_id IS NULL"),
    )
    op.create_index(op.f("holds_copy_id_idx"), "holds", ["copy_id"], unique=False)
    op.create_index(op.f("holds_item_id_status_idx"), "holds", ["item_id", "status"], unique=False)
    op.create_index(op.f("holds_pickup_by_idx"), "holds", ["pickup_by"], unique=False)
    op.create_table(
        "loans",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("copy_id", sa.Integer(), nullable=True),
        sa.Column("item_id", sa.Integer(), nullable=True),
        sa.Column("item_title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("loaned_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("renew_count", sa.Integer(), nullable=False),
        sa.Column("renewed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("max_renewals", sa.Integer(), nullable=True),
        sa.Column("returned_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_reserved_externally", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["copy_id"], ["copies.id"], name=op.f("loans_copy_id_fkey")),
        sa.ForeignKeyConstraint(["item_id"], ["catalog_items.id"], name=op.f("loans_item_id_fkey")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("loans_member_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("loans_pkey")),
        sa.UniqueConstraint(
            "member_id", "external_id", name=op.f("loans_member_id_external_id_key")
        ),
    )
    op.create_index(
        op.f("loans_copy_id_loaned_at_idx"), "loans", ["copy_id", "loaned_at"], unique=False
    )
    op.create_index(op.f("loans_item_id_idx"), "loans", ["item_id"], unique=False)
    op.create_index(
        "loans_open_copy_key",
        "loans",
        ["copy_id"],
        unique=True,
        postgresql_where=sa.text("returned_at IS NULL AND external_id IS NULL"),
    )
    op.create_index(
        "loans_open_due_date_idx",
        "loans",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("returned_at IS NULL"),
    )
    op.create_table(
        "seat_assignments",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=True),
        sa.Column("seat_id", sa.Integer(), nullable=False),
        sa.Column("beacon_id", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "away",
                "released",
                "expired",
                "autoReleased",
                name="assignmentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("extensions", sa.Integer(), nullable=False),
        sa.Column("away_since", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("step_out_ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("auto_release_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_beacon_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("reporting_device_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_sequence_number", sa.BigInteger(), nullable=True),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "releasedByMember",
                "releasedByStaff",
                "timeExpired",
                "roomClosed",
                "leftLibrary",
                "stepOutExpired",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("staff_note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint(
            "(ended_at IS NULL) = (state IN ('active', 'away'))",
            name=op.f("seat_assignments_ended_at_check"),
        ),
        sa.ForeignKeyConstraint(
            ["beacon_id"],
            ["beacons.id"],
            name=op.f("seat_assignments_beacon_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("seat_assignments_member_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["seat_id"],
            ["seats.id"],
            name=op.f("seat_assignments_seat_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("seat_assignments_pkey")),
    )
    op.create_index(
        op.f("seat_assignments_beacon_id_started_at_idx"),
        "seat_assignments",
        ["beacon_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("seat_assignments_member_id_id_idx"),
        "seat_assignments",
        ["member_id", "id"],
        unique=False,
    )
    op.create_index(
        "seat_assignments_open_member_key",
        "seat_assignments",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "seat_assignments_open_seat_key",
        "seat_assignments",
        ["seat_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("seat_assignments_seat_id_idx"), "seat_assignments", ["seat_id"], unique=False
    )
    op.create_index(
        op.f("seat_assignments_started_at_idx"), "seat_assignments", ["started_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("seat_assignments_started_at_idx"), table_name="seat_assignments")
    op.drop_index(op.f("seat_assignments_seat_id_idx"), table_name="seat_assignments")
    op.drop_index(
        "seat_assignments_open_seat_key",
        table_name="seat_assignments",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(
        "seat_assignments_open_member_key",
        table_name="seat_assignments",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("seat_assignments_member_id_id_idx"), table_name="seat_assignments")
    op.drop_index(op.f("seat_assignments_beacon_id_started_at_idx"), table_name="seat_assignments")
    op.drop_table("seat_assignments")
    op.drop_index(
        "loans_open_due_date_idx",
        table_name="loans",
        postgresql_where=sa.text("returned_at IS NULL"),
    )
    op.drop_index(
        "loans_open_copy_key",
        table_name="loans",
        postgresql_where=sa.text("returned_at IS NULL AND external_id IS NULL"),
    )
    op.drop_index(op.f("loans_item_id_idx"), table_name="loans")
    op.drop_index(op.f("loans_copy_id_loaned_at_idx"), table_name="loans")
    op.drop_table("loans")
    op.drop_index(op.f("holds_pickup_by_idx"), table_name="holds")
    op.drop_index(op.f("holds_item_id_status_idx"), table_name="holds")
    op.drop_index(op.f("holds_copy_id_idx"), table_name="holds")
    op.drop_index(
        "holds_active_member_item_key",
        table_name="holds",
        postgresql_where=sa.text("status IN ('waiting', 'ready') AND external_id IS NULL"),
    )
    op.drop_table("holds")
    op.drop_index(op.f("staff_sessions_account_id_idx"), table_name="staff_sessions")
    op.drop_table("staff_sessions")
    op.drop_index(op.f("staff_actions_member_id_idx"), table_name="staff_actions")
    op.drop_index(op.f("staff_actions_created_at_idx"), table_name="staff_actions")
    op.drop_table("staff_actions")
    op.drop_table("seats")
    op.drop_index(op.f("member_sessions_member_id_idx"), table_name="member_sessions")
    op.drop_table("member_sessions")
    op.drop_table("daily_occupancy")
    op.drop_index(op.f("copies_item_id_idx"), table_name="copies")
    op.drop_table("copies")
    op.drop_table("beacons")
    op.drop_table("account_syncs")
    op.drop_table("uploads")
    op.drop_table("staff_accounts")
    op.drop_table("sent_notices")
    op.drop_table("search_words")
    op.drop_table("rooms")
    op.drop_table("mirror_unreadable_records")
    op.drop_table("mirror_state")
    op.drop_table("mirror_queue")
    op.drop_table("members")
    op.drop_index(
        "catalog_items_search_vector_idx",
        table_name="catalog_items",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.drop_index("catalog_items_newest_first_idx", table_name="catalog_items")
    op.drop_table("catalog_items")
