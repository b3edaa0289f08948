import uuid

from sqlalchemy import delete, insert

from montsaya.auth.models import Role, User, UserSession
from montsaya.clock import get_now
from montsaya.extensions import db
from montsaya.live_updates import disconnect_user


def delete_account(user: User) -> None:
    user.deleted_at = get_now()
    user.phone = None
    user.display_name = None
    user.role = Role.USER
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    db.session.commit()
    disconnect_user(user.id)


def purge_user_data(user_id: uuid.UUID) -> None:
    """Delete every row that references a deleted user, through the foreign keys' cascades.

    An empty row with the same id remains, so that another device gets `account_deleted`.
    """
    deleted_at = db.session.scalar(
        delete(User)
        .where(User.id == user_id, User.deleted_at.is_not(None))
        .returning(User.deleted_at)
    )
    if deleted_at is not None:
        db.session.execute(
            insert(User).values(
                id=user_id, created_at=deleted_at, deleted_at=deleted_at, purged_at=get_now()
            )
        )
    db.session.commit()
