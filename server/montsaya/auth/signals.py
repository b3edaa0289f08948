"""Sent after the commit, inside the app context, so that open sockets can be closed."""

from blinker import Namespace

signals = Namespace()

# Keyword arguments: user_id, session_id.
session_revoked = signals.signal("session-revoked")
# Keyword arguments: user_id.
role_changed = signals.signal("role-changed")
