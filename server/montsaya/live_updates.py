"""Socket.IO events that tell an app to refetch. They carry no data and may be lost."""

import uuid
from threading import Timer
from typing import Any, cast

from flask import Flask, current_app, request, session
from flask_socketio import SocketIO, join_room
from socketio import Manager, RedisManager
from socketio.exceptions import ConnectionRefusedError

from montsaya.auth.models import Role
from montsaya.auth.sessions import authenticate
from montsaya.auth.signals import role_changed, session_revoked
from montsaya.background import REDIS_TIMEOUTS
from montsaya.clock import get_seconds_until
from montsaya.errors import DATABASE_OUTAGE_ERRORS, ApiError
from montsaya.settings import Settings

EDITORS_ROOM = "editors"
# A client sends nothing larger than its access token.
MAX_MESSAGE_BYTES = 4096


class DisconnectingManager(Manager):
    """Closing a room disconnects its members on this process."""

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class SharedManager(RedisManager, DisconnectingManager):
    """RedisManager relays `close_room` to every process, where it calls the next base class."""


def register_live_updates(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_prefix}:sockets"
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        client_manager=SharedManager(settings.redis_url, channel, redis_options=REDIS_TIMEOUTS),
        # Under gunicorn's gevent worker these threads are greenlets.
        async_mode="threading",
        # Long polling would need sticky sessions across processes.
        transports=["websocket"],
        # The token, not a cookie, authorizes a socket, so the Origin header proves nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", accept_socket)
    socketio.on_event("disconnect", cancel_expiry_timer)
    session_revoked.connect(disconnect_session)
    role_changed.connect(disconnect_after_role_change)


def notify_user(user_id: uuid.UUID, event: str) -> None:
    """Call after the commit. With Redis down, only this process's sockets get the event."""
    get_socketio().emit(event, to=f"user:{user_id}")


def notify_editors(event: str) -> None:
    get_socketio().emit(event, to=EDITORS_ROOM)


def disconnect_user(user_id: uuid.UUID) -> None:
    get_socketio().close_room(f"user:{user_id}", "/")


def disconnect_session(sender: None, user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    get_socketio().close_room(f"session:{session_id}", "/")


def disconnect_after_role_change(sender: None, user_id: uuid.UUID) -> None:
    disconnect_user(user_id)


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def accept_socket(auth: Any) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = authenticate(token if isinstance(token, str) else "")
    except ApiError as error:
        raise ConnectionRefusedError(error.message, {"code": error.code}) from error
    except DATABASE_OUTAGE_ERRORS as error:
        # Without a refusal the client would wait for an answer, and never reconnect.
        details = {"code": "service_unavailable"}
        raise ConnectionRefusedError("The database is unavailable.", details) from error

    join_room(f"user:{identity.user_id}")
    join_room(f"session:{identity.session_id}")
    if identity.role == Role.EDITOR:
        join_room(EDITORS_ROOM)

    socket_id = request.sid  # type: ignore[attr-defined]
    server = get_socketio().server  # type: ignore[attr-defined]
    timer = Timer(get_seconds_until(identity.expires_at), server.disconnect, [socket_id])
    timer.daemon = True
    timer.start()
    session["expiry_timer"] = timer


def cancel_expiry_timer(reason: str) -> None:
    if timer := session.get("expiry_timer"):
        timer.cancel()
