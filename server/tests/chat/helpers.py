async def list_texts(owner, conversation_id, **params):
    """The texts of the whole thread, oldest first."""
    messages = await owner.list_all_items(f"/conversations/{conversation_id}/messages", **params)
    return [message["text"] for message in reversed(messages)]


async def send_refused_message(socket, conversation_id, text="Park at 5?", **fields):
    """Emit a message and return its message:error payload."""
    await socket.emit_message(conversation_id, text, **fields)
    return await socket.wait_for_event("message:error")


async def post_conversation(owner, dog_id):
    """Open a conversation and return the response, whatever its status."""
    return await owner.client.post("/conversations", json={"dog_id": dog_id})
