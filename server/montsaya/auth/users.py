import uuid
from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert

from montsaya.auth.models import Language, Role, User
from montsaya.auth.signals import role_changed
from montsaya.extensions import db


class PreviousAccountState(StrEnum):
    DELETED = "deleted"
    # A deleted account keeps its row, so only a database restore removes one.
    LOST = "lost"


def get_previous_account_state(user_id: uuid.UUID | None) -> PreviousAccountState | None:
    if user_id is None:
        return None
    user = db.session.get(User, user_id)
    if user is None:
        return PreviousAccountState.LOST
    return PreviousAccountState.DELETED if user.deleted_at else None


def get_or_create_user(phone: str, language: Language = Language.BURMESE) -> User:
    """Return the account of `phone`. `language` applies only to a new account."""
    statement = (
        insert(User)
        .values(phone=phone, language=language)
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[User.phone], set_={"phone": phone})
        .returning(User)
    )
    return db.session.scalars(statement).one()


def set_role(user: User, role: Role) -> None:
    user.role = role
    db.session.commit()
    role_changed.send(user_id=user.id)
