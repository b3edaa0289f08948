import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import func, select

from montsaya.account.deletion import purge_user_data
from montsaya.auth.models import User
from montsaya.extensions import db

# A request that was authorized just before the deletion can still write after the first purge.
MAX_REQUEST_DURATION = timedelta(minutes=10)


@shared_task
def purge_account(user_id: str) -> None:
    purge_user_data(uuid.UUID(user_id))


@shared_task
def purge_deleted_accounts() -> None:
    """Purge the accounts whose task was lost, or ran before their last request had finished."""
    last_purged_at = func.coalesce(User.purged_at, User.deleted_at)
    statement = select(User.id).where(last_purged_at < User.deleted_at + MAX_REQUEST_DURATION)
    for user_id in db.session.scalars(statement).all():
        purge_user_data(user_id)
