"""Adds the Socket.IO payloads to the OpenAPI document, so the app's types cover them too."""

from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel, Field
from pydantic.json_schema import models_json_schema

from wagalong.chat.schemas import MessageAck, MessageError, MessageInput, MessageView
from wagalong.push import PushNotification
from wagalong.realtime import Event


class EmptyPayload(BaseModel):
    pass


class ClientEvents(BaseModel):
    message_send: MessageInput = Field(alias=Event.MESSAGE_SEND)


class ServerEvents(BaseModel):
    message_new: MessageView = Field(alias=Event.MESSAGE_NEW)
    message_ack: MessageAck = Field(alias=Event.MESSAGE_ACK)
    message_error: MessageError = Field(alias=Event.MESSAGE_ERROR)
    notification: PushNotification = Field(alias=Event.NOTIFICATION)
    pack_changed: EmptyPayload = Field(alias=Event.PACK_CHANGED)
    requests_changed: EmptyPayload = Field(alias=Event.REQUESTS_CHANGED)
    wag_changed: EmptyPayload = Field(alias=Event.WAG_CHANGED)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    _, event_schemas = models_json_schema(
        [(ClientEvents, "validation"), (ServerEvents, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
