"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "de", "es", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("setup_completed", sa.Boolean(), nullable=False),
        sa.Column("control_room_phone", sa.Text(), nullable=True),
        sa.Column("first_weekday", sa.Integer(), nullable=False),
        sa.Column("weekly_hour_limit", sa.Double(), nullable=False),
        sa.Column("minimum_rest_hours", sa.Double(), nullable=False),
        sa.Column("late_check_in_minutes", sa.Integer(), nullable=False),
        sa.Column("breaks_paid", sa.Boolean(), nullable=False),
        sa.Column("open_shifts_need_approval", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("auto_release_incidents", sa.Boolean(), nullable=False),
        sa.Column("email_reports", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_clients_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_clients_id_company_id")),
    )
    with op.batch_alter_table("clients", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_clients_company_id_name"), ["company_id", "name"], unique=False
        )

    op.create_table(
        "fill_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("range_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("range_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "ready",
                "failed",
                "accepted",
                "discarded",
                name="proposalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entries", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_fill_proposals_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fill_proposals")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_fill_proposals_id_company_id")),
    )
    with op.batch_alter_table("fill_proposals", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_fill_proposals_status"), ["status"], unique=False)

    op.create_table(
        "client_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("stored_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id", "company_id"],
            ["clients.id", "clients.company_id"],
            name=op.f("fk_client_documents_client_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_client_documents_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_documents")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_client_documents_id_company_id")),
    )
    with op.batch_alter_table("client_documents", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_client_documents_client_id_uploaded_at_id"),
            ["client_id", "uploaded_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_client_documents_company_id_uploaded_at_id"),
            ["company_id", "uploaded_at", "id"],
            unique=False,
        )

    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("welfare_interval_min", sa.Integer(), nullable=True),
        sa.Column("required_licence_types", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id", "company_id"],
            ["clients.id", "clients.company_id"],
            name=op.f("fk_sites_client_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sites_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_sites_id_company_id")),
    )
    with op.batch_alter_table("sites", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_sites_client_id"), ["client_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_sites_company_id_name"), ["company_id", "name"], unique=False
        )

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "supervisor", "guard", "client", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("employee_number", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("on_duty", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "de", "es", name="language", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "device_language",
            sa.Enum("en", "de", "es", name="language", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("muted_categories", sa.JSON(), nullable=False),
        sa.Column("invitation_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("connected_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id", "company_id"],
            ["clients.id", "clients.company_id"],
            name=op.f("fk_users_client_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "company_id", "employee_number", name=op.f("uq_users_company_id_employee_number")
        ),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_users_id_company_id")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_users_client_id"), ["client_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_users_role_company_id"), ["role", "company_id"], unique=False
        )

    op.create_table(
        "availability_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("is_available", sa.Boolean(), nullable=False),
        sa.Column("start_time", sa.Text(), nullable=True),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_availability_days_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_availability_days_guard_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_days")),
        sa.UniqueConstraint("guard_id", "date", name=op.f("uq_availability_days_guard_id_date")),
        sa.UniqueConstraint(
            "guard_id", "weekday", name=op.f("uq_availability_days_guard_id_weekday")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_availability_days_id_company_id")),
    )
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("instruction", sa.Text(), nullable=True),
        sa.Column("nfc_uid", sa.Text(), nullable=True),
        sa.Column("qr_code", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_checkpoints_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_checkpoints_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoints")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_checkpoints_id_company_id")),
        sa.UniqueConstraint(
            "nfc_uid", "company_id", name=op.f("uq_checkpoints_nfc_uid_company_id")
        ),
    )
    with op.batch_alter_table("checkpoints", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_checkpoints_site_id"), ["site_id"], unique=False)

    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("active_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_conversations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_conversations_first_user_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_conversations_second_user_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_conversations_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_conversations_id_company_id")),
        sa.UniqueConstraint("site_id", name=op.f("uq_conversations_site_id")),
    )
    with op.batch_alter_table("conversations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_conversations_company_id_active_at_id"),
            ["company_id", "active_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_conversations_second_user_id"), ["second_user_id"], unique=False
        )

    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deletion_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_deletion_requests_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_deletion_requests_id_company_id")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_id", sa.Uuid(), nullable=False),
        sa.Column("previous_refresh_token_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("link_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_devices_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_devices_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_devices_id_company_id")),
    )
    with op.batch_alter_table("devices", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_devices_expires_at"), ["expires_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_devices_push_token"), ["push_token"], unique=False)
        batch_op.create_index(batch_op.f("ix_devices_user_id"), ["user_id"], unique=False)

    op.create_table(
        "guard_schedule_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_guard_schedule_versions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_guard_schedule_versions_guard_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guard_schedule_versions")),
        sa.UniqueConstraint("guard_id", name=op.f("uq_guard_schedule_versions_guard_id")),
        sa.UniqueConstraint(
            "id", "company_id", name=op.f("uq_guard_schedule_versions_id_company_id")
        ),
    )
    op.create_table(
        "handover_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_handover_notes_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_handover_notes_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_handover_notes_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handover_notes")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_handover_notes_id_company_id")),
    )
    with op.batch_alter_table("handover_notes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_handover_notes_site_id_occurred_at_id"),
            ["site_id", "occurred_at", "id"],
            unique=False,
        )

    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("vacation", "sick", "other", name="leavetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="leavestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_leave_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_leave_requests_decided_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_leave_requests_guard_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_requests")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_leave_requests_id_company_id")),
    )
    with op.batch_alter_table("leave_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_leave_requests_company_id_created_at_id"),
            ["company_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_leave_requests_guard_id_to_date"), ["guard_id", "to_date"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_leave_requests_status_company_id_to_date"),
            ["status", "company_id", "to_date"],
            unique=False,
        )

    op.create_table(
        "licences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_licences_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_licences_guard_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licences")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_licences_id_company_id")),
    )
    with op.batch_alter_table("licences", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_licences_guard_id"), ["guard_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_licences_reminded_at_expiry_date"),
            ["reminded_at", "expiry_date"],
            unique=False,
        )

    op.create_table(
        "live_positions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_live_positions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_live_positions_guard_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_positions")),
        sa.UniqueConstraint(
            "company_id", "guard_id", name=op.f("uq_live_positions_company_id_guard_id")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_live_positions_id_company_id")),
    )
    op.create_table(
        "mail_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "magic_link",
                "invitation",
                "account_deletion",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_mail_codes_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_mail_codes_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_codes")),
        sa.UniqueConstraint("digest", name=op.f("uq_mail_codes_digest")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_mail_codes_id_company_id")),
    )
    with op.batch_alter_table("mail_codes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_mail_codes_expires_at"), ["expires_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_mail_codes_user_id"), ["user_id"], unique=False)

    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "alarms",
                "alerts",
                "shifts",
                "leave",
                "time_records",
                "incidents",
                "reports",
                "chat",
                "staff",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("subject", sa.JSON(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_notifications_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_notifications_id_company_id")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_email_due_at"), ["email_due_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_push_due_at"), ["push_due_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_subject_id"), ["subject_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_created_at_id"),
            ["user_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_read_at"), ["user_id", "read_at"], unique=False
        )

    op.create_table(
        "patrol_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("range_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("range_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_name", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tour_count", sa.Integer(), nullable=False),
        sa.Column("scan_percent", sa.Integer(), nullable=True),
        sa.Column("incident_count", sa.Integer(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=True),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id", "company_id"],
            ["clients.id", "clients.company_id"],
            name=op.f("fk_patrol_reports_client_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_patrol_reports_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_patrol_reports_requested_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_patrol_reports_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_reports")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_patrol_reports_id_company_id")),
        sa.UniqueConstraint(
            "site_id", "date", "revision", name=op.f("uq_patrol_reports_site_id_date_revision")
        ),
    )
    with op.batch_alter_table("patrol_reports", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_patrol_reports_client_id_date_generated_at_id"),
            ["client_id", "date", "generated_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_patrol_reports_company_id_date_generated_at_id"),
            ["company_id", "date", "generated_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_patrol_reports_email_due_at"), ["email_due_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_patrol_reports_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "pay_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("breaks_paid", sa.Boolean(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=False),
        sa.Column("reopened_by", sa.Uuid(), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopen_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["approved_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_pay_periods_approved_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_pay_periods_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["reopened_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_pay_periods_reopened_by_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_periods")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_pay_periods_id_company_id")),
    )
    with op.batch_alter_table("pay_periods", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_pay_periods_company_id_end_at"), ["company_id", "end_at"], unique=False
        )

    op.create_table(
        "report_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_report_tasks_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_report_tasks_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_tasks")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_report_tasks_id_company_id")),
    )
    with op.batch_alter_table("report_tasks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_report_tasks_due_at"), ["due_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_report_tasks_site_id_date"), ["site_id", "date"], unique=False
        )

    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("checkpoint_ids", sa.JSON(), nullable=False),
        sa.Column("max_gap_min", sa.Integer(), nullable=False),
        sa.Column("tour_interval_min", sa.Integer(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_routes_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_routes_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_routes_id_company_id")),
    )
    with op.batch_alter_table("routes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_routes_site_id"), ["site_id"], unique=False)

    op.create_table(
        "site_instructions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("emergency_contacts", sa.JSON(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_site_instructions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_site_instructions_created_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_site_instructions_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_instructions")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_site_instructions_id_company_id")),
        sa.UniqueConstraint(
            "site_id", "version", name=op.f("uq_site_instructions_site_id_version")
        ),
    )
    op.create_table(
        "site_supervisors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_site_supervisors_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_site_supervisors_site_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_site_supervisors_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_supervisors")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_site_supervisors_id_company_id")),
        sa.UniqueConstraint("site_id", "user_id", name=op.f("uq_site_supervisors_site_id_user_id")),
    )
    op.create_table(
        "sync_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("payload_json", sa.Text(), nullable=False),
        sa.Column("clock_offset_seconds", sa.Double(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "review_status",
            sa.Enum(
                "open", "applied", "dismissed", name="reviewstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("reviewed_by", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sync_receipts_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_sync_receipts_reviewed_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_sync_receipts_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_receipts")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_sync_receipts_id_company_id")),
        sa.UniqueConstraint(
            "user_id",
            "item_id",
            "content_digest",
            name=op.f("uq_sync_receipts_user_id_item_id_content_digest"),
        ),
    )
    with op.batch_alter_table("sync_receipts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sync_receipts_review_status_company_id_created_at"),
            ["review_status", "company_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_sync_receipts_user_id_created_at"),
            ["user_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "approved_leave_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pay_period_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("vacation", "sick", "other", name="leavetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_approved_leave_days_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_approved_leave_days_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["pay_period_id", "company_id"],
            ["pay_periods.id", "pay_periods.company_id"],
            name=op.f("fk_approved_leave_days_pay_period_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approved_leave_days")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_approved_leave_days_id_company_id")),
    )
    with op.batch_alter_table("approved_leave_days", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_approved_leave_days_pay_period_id_guard_id"),
            ["pay_period_id", "guard_id"],
            unique=False,
        )

    op.create_table(
        "conversation_states",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("is_blocking", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_conversation_states_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id", "company_id"],
            ["conversations.id", "conversations.company_id"],
            name=op.f("fk_conversation_states_conversation_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_conversation_states_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_states")),
        sa.UniqueConstraint(
            "conversation_id",
            "user_id",
            name=op.f("uq_conversation_states_conversation_id_user_id"),
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_conversation_states_id_company_id")),
    )
    op.create_table(
        "instruction_acknowledgements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("instruction_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_instruction_acknowledgements_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_instruction_acknowledgements_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["instruction_id", "company_id"],
            ["site_instructions.id", "site_instructions.company_id"],
            name=op.f("fk_instruction_acknowledgements_instruction_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_instruction_acknowledgements")),
        sa.UniqueConstraint(
            "id", "company_id", name=op.f("uq_instruction_acknowledgements_id_company_id")
        ),
        sa.UniqueConstraint(
            "instruction_id",
            "guard_id",
            name=op.f("uq_instruction_acknowledgements_instruction_id_guard_id"),
        ),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("ciphertext", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id", "company_id"],
            ["conversations.id", "conversations.company_id"],
            name=op.f("fk_messages_conversation_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["sender_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_messages_sender_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_messages_id_company_id")),
    )
    with op.batch_alter_table("messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_messages_sender_id_conversation_id_sequence"),
            ["sender_id", "conversation_id", "sequence"],
            unique=False,
        )

    op.create_table(
        "retired_tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("nfc", "qr", name="scanmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id", "company_id"],
            ["checkpoints.id", "checkpoints.company_id"],
            name=op.f("fk_retired_tags_checkpoint_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_retired_tags_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retired_tags")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_retired_tags_id_company_id")),
    )
    with op.batch_alter_table("retired_tags", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_retired_tags_checkpoint_id"), ["checkpoint_id"], unique=False
        )

    op.create_table(
        "route_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_ids", sa.JSON(), nullable=False),
        sa.Column("max_gap_min", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_route_revisions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_route_revisions_route_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_revisions")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_route_revisions_id_company_id")),
    )
    with op.batch_alter_table("route_revisions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_route_revisions_route_id"), ["route_id"], unique=False)

    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "in_progress",
                "completed",
                "cancelled",
                name="shiftstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("previous_values", sa.JSON(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shifts_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shifts_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_shifts_route_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_shifts_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_shifts_id_company_id")),
    )
    with op.batch_alter_table("shifts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_shifts_company_id_start_at_id"),
            ["company_id", "start_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_guard_id_start_at"), ["guard_id", "start_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_shifts_series_id"), ["series_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_shifts_site_id_guard_id_start_at"),
            ["site_id", "guard_id", "start_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_shifts_site_id_start_at_id"), ["site_id", "start_at", "id"], unique=False
        )

    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "theft",
                "damage",
                "intrusion",
                "fire",
                "medical",
                "other",
                name="incidentcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "in_review", "closed", name="incidentstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("admin_note", sa.Text(), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_by", sa.Uuid(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_incidents_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_incidents_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["released_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_incidents_released_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_incidents_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_incidents_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_incidents_company_id_number")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_incidents_id_company_id")),
    )
    with op.batch_alter_table("incidents", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_incidents_changed_at"), ["changed_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_incidents_company_id_occurred_at_number"),
            ["company_id", "occurred_at", "number"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_incidents_guard_id_occurred_at"),
            ["guard_id", "occurred_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_incidents_shift_id_company_id"), ["shift_id", "company_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_incidents_site_id_occurred_at_number"),
            ["site_id", "occurred_at", "number"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_incidents_status_company_id_occurred_at"),
            ["status", "company_id", "occurred_at"],
            unique=False,
        )

    op.create_table(
        "message_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "inappropriate",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "dismissed",
                "removed",
                name="messagereportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_message_reports_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_message_reports_decided_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["message_id", "company_id"],
            ["messages.id", "messages.company_id"],
            name=op.f("fk_message_reports_message_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_message_reports_reporter_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_reports")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_message_reports_id_company_id")),
        sa.UniqueConstraint(
            "message_id", "reporter_id", name=op.f("uq_message_reports_message_id_reporter_id")
        ),
    )
    with op.batch_alter_table("message_reports", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_message_reports_company_id_created_at_id"),
            ["company_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "shift_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "take",
                "offer",
                "swap",
                "call_off",
                name="requestkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_colleague",
                "awaiting_approval",
                "approved",
                "rejected",
                "declined",
                "withdrawn",
                "obsolete",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("colleague_id", sa.Uuid(), nullable=True),
        sa.Column("swap_shift_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["colleague_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shift_requests_colleague_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shift_requests_decided_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shift_requests_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_shift_requests_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["swap_shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_shift_requests_swap_shift_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_requests")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_shift_requests_id_company_id")),
    )
    with op.batch_alter_table("shift_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_shift_requests_colleague_id"), ["colleague_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_shift_requests_company_id_created_at_id"),
            ["company_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_shift_requests_guard_id"), ["guard_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_shift_requests_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_shift_requests_status"), ["status"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_shift_requests_swap_shift_id"), ["swap_shift_id"], unique=False
        )

    op.create_table(
        "shift_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("changed_fields", sa.JSON(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "in_progress",
                "completed",
                "cancelled",
                name="shiftstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["changed_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shift_revisions_changed_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_revisions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_shift_revisions_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_shift_revisions_route_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_shift_revisions_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_shift_revisions_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_revisions")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_shift_revisions_id_company_id")),
    )
    with op.batch_alter_table("shift_revisions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_shift_revisions_shift_id"), ["shift_id"], unique=False)

    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("planned_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_lat", sa.Double(), nullable=True),
        sa.Column("check_out_lng", sa.Double(), nullable=True),
        sa.Column("flags", sa.JSON(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overdue_flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("edit_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_time_entries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["edited_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_time_entries_edited_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_time_entries_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_time_entries_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_time_entries_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_time_entries_id_company_id")),
    )
    with op.batch_alter_table("time_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_time_entries_check_out_at_site_id"),
            ["check_out_at", "site_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_time_entries_company_id_check_in_at_id"),
            ["company_id", "check_in_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_time_entries_guard_id_check_in_at"),
            ["guard_id", "check_in_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_time_entries_needs_review_company_id_check_in_at"),
            ["needs_review", "company_id", "check_in_at"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_time_entries_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_time_entries_site_id_check_in_at"),
            ["site_id", "check_in_at"],
            unique=False,
        )
        batch_op.create_index(
            "uq_time_entries_open_guard_id",
            ["company_id", "guard_id"],
            unique=True,
            sqlite_where=sa.text("check_out_at IS NULL"),
            postgresql_where=sa.text("check_out_at IS NULL"),
        )

    op.create_table(
        "tour_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_revision_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "completed", "incomplete", name="tourstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("next_index", sa.Integer(), nullable=False),
        sa.Column("checkpoint_count", sa.Integer(), nullable=False),
        sa.Column("scan_count", sa.Integer(), nullable=False),
        sa.Column("last_scanned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_scanned_checkpoint_id", sa.Uuid(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deadline_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_tour_runs_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_tour_runs_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["last_scanned_checkpoint_id", "company_id"],
            ["checkpoints.id", "checkpoints.company_id"],
            name=op.f("fk_tour_runs_last_scanned_checkpoint_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_tour_runs_route_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["route_revision_id", "company_id"],
            ["route_revisions.id", "route_revisions.company_id"],
            name=op.f("fk_tour_runs_route_revision_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_tour_runs_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_tour_runs_site_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tour_runs")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_tour_runs_id_company_id")),
    )
    with op.batch_alter_table("tour_runs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_tour_runs_company_id_started_at_id"),
            ["company_id", "started_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_deadline_check_at"), ["deadline_check_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_guard_id_started_at"), ["guard_id", "started_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_guard_id_status"), ["guard_id", "status"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_last_scanned_checkpoint_id"),
            ["last_scanned_checkpoint_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_route_id_started_at"), ["route_id", "started_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_tour_runs_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_tour_runs_site_id_started_at"), ["site_id", "started_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tour_runs_status_company_id_started_at"),
            ["status", "company_id", "started_at"],
            unique=False,
        )

    op.create_table(
        "warning_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("overridden_by", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_warning_overrides_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_warning_overrides_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["overridden_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_warning_overrides_overridden_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_warning_overrides_shift_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warning_overrides")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_warning_overrides_id_company_id")),
    )
    with op.batch_alter_table("warning_overrides", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_warning_overrides_shift_id"), ["shift_id"], unique=False
        )

    op.create_table(
        "alert_timers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "alarm",
                "welfare_check",
                "skipped_checkpoint",
                "late_check_in",
                "missed_tour",
                name="alerttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=True),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("interval_min", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_alert_timers_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_alert_timers_route_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_alert_timers_site_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id", "company_id"],
            ["time_entries.id", "time_entries.company_id"],
            name=op.f("fk_alert_timers_time_entry_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_timers")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_alert_timers_id_company_id")),
        sa.UniqueConstraint("route_id", name=op.f("uq_alert_timers_route_id")),
        sa.UniqueConstraint("time_entry_id", name=op.f("uq_alert_timers_time_entry_id")),
    )
    with op.batch_alter_table("alert_timers", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_alert_timers_check_at"), ["check_at"], unique=False)

    op.create_table(
        "approved_segments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pay_period_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=True),
        sa.Column("planned", sa.Interval(), nullable=False),
        sa.Column("worked", sa.Interval(), nullable=False),
        sa.Column("breaks", sa.Interval(), nullable=False),
        sa.Column("overtime", sa.Interval(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_approved_segments_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_approved_segments_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["pay_period_id", "company_id"],
            ["pay_periods.id", "pay_periods.company_id"],
            name=op.f("fk_approved_segments_pay_period_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_approved_segments_site_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id", "company_id"],
            ["time_entries.id", "time_entries.company_id"],
            name=op.f("fk_approved_segments_time_entry_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approved_segments")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_approved_segments_id_company_id")),
    )
    with op.batch_alter_table("approved_segments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_approved_segments_pay_period_id_guard_id"),
            ["pay_period_id", "guard_id"],
            unique=False,
        )

    op.create_table(
        "breaks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_breaks_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id", "company_id"],
            ["time_entries.id", "time_entries.company_id"],
            name=op.f("fk_breaks_time_entry_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_breaks")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_breaks_id_company_id")),
    )
    with op.batch_alter_table("breaks", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_breaks_time_entry_id"), ["time_entry_id"], unique=False
        )

    op.create_table(
        "checkpoint_skips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tour_run_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_index", sa.Integer(), nullable=False),
        sa.Column("skipped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["checkpoint_id", "company_id"],
            ["checkpoints.id", "checkpoints.company_id"],
            name=op.f("fk_checkpoint_skips_checkpoint_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_checkpoint_skips_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["tour_run_id", "company_id"],
            ["tour_runs.id", "tour_runs.company_id"],
            name=op.f("fk_checkpoint_skips_tour_run_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoint_skips")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_checkpoint_skips_id_company_id")),
        sa.UniqueConstraint(
            "tour_run_id",
            "checkpoint_index",
            name=op.f("uq_checkpoint_skips_tour_run_id_checkpoint_index"),
        ),
    )
    with op.batch_alter_table("checkpoint_skips", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_checkpoint_skips_checkpoint_id"), ["checkpoint_id"], unique=False
        )

    op.create_table(
        "correction_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="correctionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_correction_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_correction_requests_decided_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_correction_requests_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_correction_requests_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id", "company_id"],
            ["time_entries.id", "time_entries.company_id"],
            name=op.f("fk_correction_requests_time_entry_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_correction_requests")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_correction_requests_id_company_id")),
    )
    with op.batch_alter_table("correction_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_correction_requests_company_id_created_at_id"),
            ["company_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_correction_requests_guard_id_created_at"),
            ["guard_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_correction_requests_shift_id"), ["shift_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_correction_requests_status_company_id_created_at"),
            ["status", "company_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_correction_requests_time_entry_id"), ["time_entry_id"], unique=False
        )

    op.create_table(
        "incident_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("photo_index", sa.Integer(), nullable=False),
        sa.Column("stored_name", sa.Text(), nullable=False),
        sa.Column("thumbnail_stored_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_incident_photos_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id", "company_id"],
            ["incidents.id", "incidents.company_id"],
            name=op.f("fk_incident_photos_incident_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_photos")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_incident_photos_id_company_id")),
        sa.UniqueConstraint(
            "incident_id", "photo_index", name=op.f("uq_incident_photos_incident_id_photo_index")
        ),
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tour_run_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint_index", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("nfc", "qr", name="scanmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("flags", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id", "company_id"],
            ["checkpoints.id", "checkpoints.company_id"],
            name=op.f("fk_scans_checkpoint_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_scans_company_id")),
        sa.ForeignKeyConstraint(
            ["tour_run_id", "company_id"],
            ["tour_runs.id", "tour_runs.company_id"],
            name=op.f("fk_scans_tour_run_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_scans_id_company_id")),
        sa.UniqueConstraint(
            "tour_run_id", "checkpoint_index", name=op.f("uq_scans_tour_run_id_checkpoint_index")
        ),
    )
    with op.batch_alter_table("scans", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_scans_checkpoint_id_company_id_scanned_at"),
            ["checkpoint_id", "company_id", "scanned_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_scans_company_id_scanned_at_id"),
            ["company_id", "scanned_at", "id"],
            unique=False,
        )

    op.create_table(
        "time_entry_edits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("edited_by", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "created", "changed", "accepted", name="editaction", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("original_values", sa.JSON(), nullable=True),
        sa.Column("new_values", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_time_entry_edits_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["edited_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_time_entry_edits_edited_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id", "company_id"],
            ["time_entries.id", "time_entries.company_id"],
            name=op.f("fk_time_entry_edits_time_entry_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry_edits")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_time_entry_edits_id_company_id")),
    )
    with op.batch_alter_table("time_entry_edits", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_time_entry_edits_time_entry_id"), ["time_entry_id"], unique=False
        )

    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "alarm",
                "welfare_check",
                "skipped_checkpoint",
                "late_check_in",
                "missed_tour",
                name="alerttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "acknowledged", "closed", name="alertstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("cause_key", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("guard_id", sa.Uuid(), nullable=True),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("timer_id", sa.Uuid(), nullable=True),
        sa.Column("tour_run_id", sa.Uuid(), nullable=True),
        sa.Column("checkpoint_id", sa.Uuid(), nullable=True),
        sa.Column("checkpoint_index", sa.Integer(), nullable=True),
        sa.Column(
            "skip_cause",
            sa.Enum(
                "overdue",
                "later_scan",
                "cannot_scan",
                "tour_ended",
                name="skipcause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("skip_reason", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("escalate_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalation_count", sa.Integer(), nullable=False),
        sa.Column("false_alarm_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_late_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "resolution",
            sa.Enum(
                "scanned_on_time",
                "checked_in_on_time",
                "confirmed_on_time",
                "tour_started_on_time",
                "checked_out_before_deadline",
                name="resolution",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("acknowledged_by", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_alerts_acknowledged_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["checkpoint_id", "company_id"],
            ["checkpoints.id", "checkpoints.company_id"],
            name=op.f("fk_alerts_checkpoint_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["closed_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_alerts_closed_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_alerts_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_alerts_guard_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "company_id"],
            ["routes.id", "routes.company_id"],
            name=op.f("fk_alerts_route_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id", "company_id"],
            ["shifts.id", "shifts.company_id"],
            name=op.f("fk_alerts_shift_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            name=op.f("fk_alerts_site_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["timer_id", "company_id"],
            ["alert_timers.id", "alert_timers.company_id"],
            name=op.f("fk_alerts_timer_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tour_run_id", "company_id"],
            ["tour_runs.id", "tour_runs.company_id"],
            name=op.f("fk_alerts_tour_run_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("cause_key", name=op.f("uq_alerts_cause_key")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_alerts_id_company_id")),
    )
    with op.batch_alter_table("alerts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alerts_checkpoint_id"), ["checkpoint_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_alerts_company_id_created_at_id"),
            ["company_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_alerts_escalate_at"), ["escalate_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_alerts_guard_id_type_status"),
            ["guard_id", "type", "status"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_alerts_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_alerts_site_id_created_at"), ["site_id", "created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_alerts_status_company_id_created_at"),
            ["status", "company_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_alerts_timer_id_occurred_at"), ["timer_id", "occurred_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_alerts_tour_run_id"), ["tour_run_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_alerts_type_status_company_id"),
            ["type", "status", "company_id"],
            unique=False,
        )
