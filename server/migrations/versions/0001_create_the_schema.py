"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("visibility", sa.Enum("all", "pack", name="visibility"), nullable=False),
        sa.Column("alert_scope", sa.Enum("all", "pack", "off", name="alertscope"), nullable=False),
        sa.Column("alert_radius_km", sa.Integer(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("alert_radius_km IN (1, 3, 5, 10)", name=op.f("ck_users_alert_radius")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("method", sa.Enum("password", "mail", name="signinmethod"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        "ix_media_removed", "media", ["id"], unique=False, postgresql_where=sa.text("is_removed")
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_table(
        "dogs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("size", sa.Enum("small", "medium", "large", name="dogsize"), nullable=False),
        sa.Column("temperament", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("home_cell", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_dogs_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_dogs_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dogs")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_dogs_owner_id")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_dogs_photo_id")),
    )
    op.create_index(
        op.f("ix_dogs_home_cell_id"),
        "dogs",
        ["home_cell", "id"],
        unique=False,
        postgresql_include=["owner_id", "size", "birth_date", "temperament"],
    )
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_dog", sa.Uuid(), nullable=False),
        sa.Column("blocked_dog", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_dog <> blocked_dog", name=op.f("ck_blocks_distinct_dogs")),
        sa.ForeignKeyConstraint(
            ["blocked_dog"], ["dogs.id"], name=op.f("fk_blocks_blocked_dog"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_dog"], ["dogs.id"], name=op.f("fk_blocks_blocker_dog"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_dog", "blocked_dog", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_dog_blocker_dog"),
        "blocks",
        ["blocked_dog", "blocker_dog"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_a", sa.Uuid(), nullable=False),
        sa.Column("dog_b", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("dog_a < dog_b", name=op.f("ck_conversations_sorted_pair")),
        sa.ForeignKeyConstraint(
            ["dog_a"], ["dogs.id"], name=op.f("fk_conversations_dog_a"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dog_b"], ["dogs.id"], name=op.f("fk_conversations_dog_b"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("dog_a", "dog_b", name=op.f("uq_conversations_dog_a_dog_b")),
    )
    op.create_index(op.f("ix_conversations_dog_b"), "conversations", ["dog_b"], unique=False)
    op.create_table(
        "dog_name_words",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("all_words", sa.Text(), nullable=False),
        sa.Column("home_cell", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_dog_name_words_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", "word", name=op.f("pk_dog_name_words")),
    )
    op.create_index(
        op.f("ix_dog_name_words_home_cell_word_dog_id"),
        "dog_name_words",
        ["home_cell", "word", "dog_id"],
        unique=False,
        postgresql_include=["all_words"],
    )
    op.create_index(
        "ix_dog_name_words_several_words",
        "dog_name_words",
        ["word", "dog_id"],
        unique=False,
        postgresql_include=["all_words", "home_cell"],
        postgresql_where=sa.text("all_words <> (' ' || word)"),
    )
    op.create_index(
        op.f("ix_dog_name_words_word_dog_id"),
        "dog_name_words",
        ["word", "dog_id"],
        unique=False,
        postgresql_include=["all_words", "home_cell"],
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_dog", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("redeemed_by", sa.Uuid(), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_dog"], ["dogs.id"], name=op.f("fk_invites_from_dog"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["redeemed_by"], ["dogs.id"], name=op.f("fk_invites_redeemed_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_from_dog"), "invites", ["from_dog"], unique=False)
    op.create_index(op.f("ix_invites_redeemed_by"), "invites", ["redeemed_by"], unique=False)
    op.create_table(
        "pack_memberships",
        sa.Column("dog_a", sa.Uuid(), nullable=False),
        sa.Column("dog_b", sa.Uuid(), nullable=False),
        sa.Column("since", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("dog_a < dog_b", name=op.f("ck_pack_memberships_sorted_pair")),
        sa.ForeignKeyConstraint(
            ["dog_a"], ["dogs.id"], name=op.f("fk_pack_memberships_dog_a"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dog_b"], ["dogs.id"], name=op.f("fk_pack_memberships_dog_b"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_a", "dog_b", name=op.f("pk_pack_memberships")),
    )
    op.create_index(
        op.f("ix_pack_memberships_dog_b_dog_a"),
        "pack_memberships",
        ["dog_b", "dog_a"],
        unique=False,
    )
    op.create_table(
        "pack_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_dog", sa.Uuid(), nullable=False),
        sa.Column("to_dog", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "accepted", "declined", "cancelled", name="requeststatus"),
            nullable=False,
        ),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("from_dog <> to_dog", name=op.f("ck_pack_requests_distinct_dogs")),
        sa.ForeignKeyConstraint(
            ["from_dog"], ["dogs.id"], name=op.f("fk_pack_requests_from_dog"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_dog"], ["dogs.id"], name=op.f("fk_pack_requests_to_dog"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pack_requests")),
    )
    op.create_index(
        op.f("ix_pack_requests_from_dog_to_dog"),
        "pack_requests",
        ["from_dog", "to_dog"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pack_requests_to_dog_status"), "pack_requests", ["to_dog", "status"], unique=False
    )
    op.create_index(
        "uq_pack_requests_pending_pair",
        "pack_requests",
        [
            sa.literal_column("LEAST(from_dog, to_dog)"),
            sa.literal_column("GREATEST(from_dog, to_dog)"),
        ],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("home_cell", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_posts_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("fk_posts_image_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("dog_id", "client_id", name=op.f("uq_posts_dog_id_client_id")),
        sa.UniqueConstraint("image_id", name=op.f("uq_posts_image_id")),
    )
    op.create_index(
        op.f("ix_posts_dog_id_created_at_id"), "posts", ["dog_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_posts_home_cell_created_at_id"),
        "posts",
        ["home_cell", "created_at", "id"],
        unique=False,
        postgresql_include=["dog_id"],
    )
    op.create_table(
        "skips",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("skipped_dog", sa.Uuid(), nullable=False),
        sa.Column("until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_skips_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["skipped_dog"], ["dogs.id"], name=op.f("fk_skips_skipped_dog"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "dog_id", "skipped_dog", name=op.f("pk_skips"), postgresql_include=["until"]
        ),
    )
    op.create_index(op.f("ix_skips_skipped_dog"), "skips", ["skipped_dog"], unique=False)
    op.create_index(op.f("ix_skips_until"), "skips", ["until"], unique=False)
    op.create_table(
        "wag_alerts",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_wag_alerts_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wag_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", "user_id", name=op.f("pk_wag_alerts")),
    )
    op.create_index(op.f("ix_wag_alerts_user_id"), "wag_alerts", ["user_id"], unique=False)
    op.create_table(
        "wag_statuses",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Enum("wag", "nap", name="wagstate"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("auth_session_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state = 'nap' OR num_nulls(lat, lng, started_at) = 0",
            name=op.f("ck_wag_statuses_wag_has_position"),
        ),
        sa.CheckConstraint(
            "state = 'wag' OR num_nonnulls(lat, lng, accuracy_m, note) = 0",
            name=op.f("ck_wag_statuses_nap_is_empty"),
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_wag_statuses_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", name=op.f("pk_wag_statuses")),
    )
    op.create_index(
        op.f("ix_wag_statuses_dog_id"),
        "wag_statuses",
        ["dog_id"],
        unique=False,
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_wag_statuses_lat_lng"),
        "wag_statuses",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("idea", "problem", "safety", "other", name="feedbacktopic"),
            nullable=True,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("screenshot_id", sa.Uuid(), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "report_subject",
            sa.Enum("profile", "pin", "post", "conversation", name="reportsubject"),
            nullable=True,
        ),
        sa.Column(
            "report_reason",
            sa.Enum(
                "harassment",
                "unsafe_behavior",
                "inappropriate_content",
                "spam",
                "fake_profile",
                "other",
                name="reportreason",
            ),
            nullable=True,
        ),
        sa.Column("reported_dog", sa.Uuid(), nullable=True),
        sa.Column("reported_post", sa.Uuid(), nullable=True),
        sa.Column("reported_text", sa.Text(), nullable=True),
        sa.Column(
            "status", sa.Enum("sent", "replied", "closed", name="feedbackstatus"), nullable=False
        ),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_unread_reply", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_dog"],
            ["dogs.id"],
            name=op.f("fk_feedback_reported_dog"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reported_post"],
            ["posts.id"],
            name=op.f("fk_feedback_reported_post"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["screenshot_id"],
            ["media.id"],
            name=op.f("fk_feedback_screenshot_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
        sa.UniqueConstraint("screenshot_id", name=op.f("uq_feedback_screenshot_id")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_feedback_user_id_client_id")),
    )
    op.create_index(op.f("ix_feedback_reported_dog"), "feedback", ["reported_dog"], unique=False)
    op.create_index(op.f("ix_feedback_reported_post"), "feedback", ["reported_post"], unique=False)
    op.create_index(
        op.f("ix_feedback_user_id_created_at_id"),
        "feedback",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_dog", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(text, image_id) > 0", name=op.f("ck_messages_has_content")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("fk_messages_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_dog"], ["dogs.id"], name=op.f("fk_messages_sender_dog"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("image_id", name=op.f("uq_messages_image_id")),
        sa.UniqueConstraint(
            "sender_dog", "client_id", name=op.f("uq_messages_sender_dog_client_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sequence_number"),
        "messages",
        ["conversation_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["conversation_id", "sender_dog"],
        unique=False,
        postgresql_where="NOT is_read",
    )
    op.create_table(
        "tagged_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hashtag", sa.Text(collation="C"), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("home_cell", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["posts.id"], name=op.f("fk_tagged_posts_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", "hashtag", name=op.f("pk_tagged_posts")),
    )
    op.create_index(
        op.f("ix_tagged_posts_dog_id_hashtag_created_at_id"),
        "tagged_posts",
        ["dog_id", "hashtag", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tagged_posts_hashtag_home_cell_created_at_id"),
        "tagged_posts",
        ["hashtag", "home_cell", "created_at", "id"],
        unique=False,
        postgresql_include=["dog_id"],
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_tagged_posts_hashtag_home_cell_created_at_id"),
        table_name="tagged_posts",
        postgresql_include=["dog_id"],
    )
    op.drop_index(op.f("ix_tagged_posts_dog_id_hashtag_created_at_id"), table_name="tagged_posts")
    op.drop_table("tagged_posts")
    op.drop_index("ix_messages_unread", table_name="messages", postgresql_where="NOT is_read")
    op.drop_index(op.f("ix_messages_conversation_id_sequence_number"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_feedback_user_id_created_at_id"), table_name="feedback")
    op.drop_index(op.f("ix_feedback_reported_post"), table_name="feedback")
    op.drop_index(op.f("ix_feedback_reported_dog"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(
        op.f("ix_wag_statuses_lat_lng"),
        table_name="wag_statuses",
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_wag_statuses_dog_id"),
        table_name="wag_statuses",
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    op.drop_table("wag_statuses")
    op.drop_index(op.f("ix_wag_alerts_user_id"), table_name="wag_alerts")
    op.drop_table("wag_alerts")
    op.drop_index(op.f("ix_skips_until"), table_name="skips")
    op.drop_index(op.f("ix_skips_skipped_dog"), table_name="skips")
    op.drop_table("skips")
    op.drop_index(
        op.f("ix_posts_home_cell_created_at_id"), table_name="posts", postgresql_include=["dog_id"]
    )
    op.drop_index(op.f("ix_posts_dog_id_created_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(
        "uq_pack_requests_pending_pair",
        table_name="pack_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_pack_requests_to_dog_status"), table_name="pack_requests")
    op.drop_index(op.f("ix_pack_requests_from_dog_to_dog"), table_name="pack_requests")
    op.drop_table("pack_requests")
    op.drop_index(op.f("ix_pack_memberships_dog_b_dog_a"), table_name="pack_memberships")
    op.drop_table("pack_memberships")
    op.drop_index(op.f("ix_invites_redeemed_by"), table_name="invites")
    op.drop_index(op.f("ix_invites_from_dog"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(
        op.f("ix_dog_name_words_word_dog_id"),
        table_name="dog_name_words",
        postgresql_include=["all_words", "home_cell"],
    )
    op.drop_index("ix_dog_name_words_several_words", table_name="dog_name_words")
    op.drop_index(
        op.f("ix_dog_name_words_home_cell_word_dog_id"),
        table_name="dog_name_words",
        postgresql_include=["all_words"],
    )
    op.drop_table("dog_name_words")
    op.drop_index(op.f("ix_conversations_dog_b"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_blocks_blocked_dog_blocker_dog"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        op.f("ix_dogs_home_cell_id"),
        table_name="dogs",
        postgresql_include=["owner_id", "size", "birth_date", "temperament"],
    )
    op.drop_table("dogs")
    op.drop_index(
        "ix_media_unattached", table_name="media", postgresql_where=sa.text("NOT is_attached")
    )
    op.drop_index("ix_media_removed", table_name="media", postgresql_where=sa.text("is_removed"))
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "ix_users_suspended",
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.execute("DROP TYPE alertscope")
    op.execute("DROP TYPE dogsize")
    op.execute("DROP TYPE feedbackstatus")
    op.execute("DROP TYPE feedbacktopic")
    op.execute("DROP TYPE reportreason")
    op.execute("DROP TYPE reportsubject")
    op.execute("DROP TYPE requeststatus")
    op.execute("DROP TYPE signinmethod")
    op.execute("DROP TYPE visibility")
    op.execute("DROP TYPE wagstate")
