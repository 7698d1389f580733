from uuid import uuid4


def open_direct(user, peer):
    return user.create_row("/conversations", user_id=peer.id)


def get_group(user, site):
    """Returns the site's group as `user` sees it, or None if they are not a member."""
    conversations = user.list_rows("/conversations", limit=500)
    return next((item for item in conversations if item["site_id"] == site["id"]), None)


def build_message(conversation, text="Gate B is locked."):
    return {"id": str(uuid4()), "conversation_id": conversation["id"], "text": text}


def emit_event(user, name, payload):
    """Emits on a socket of its own, and returns the acknowledgement."""
    socket = user.connect_socket()
    acknowledgement = socket.emit(name, payload, callback=True)
    socket.disconnect()
    return acknowledgement


def send_message(user, conversation, text="Gate B is locked."):
    """Sends a message that must be stored, and returns its id."""
    result = emit_event(user, "message:send", build_message(conversation, text))
    assert result.get("status") == "applied", result
    return result["id"]


def list_texts(user, conversation, **query):
    messages = user.list_rows(f"/conversations/{conversation['id']}/messages", **query)
    return [message["text"] for message in messages]


def get_ack_error(acknowledgement):
    """Returns `(status, code)`."""
    return acknowledgement["http_status"], acknowledgement["error"]["code"]
