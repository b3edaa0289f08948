from celery import shared_task
from sqlalchemy import delete

from montsaya.auth.models import SignInCode, SignInQuota, UserSession
from montsaya.auth.tokens import REFRESH_TOKEN_LIFETIME
from montsaya.clock import get_local_date, get_now
from montsaya.extensions import db


@shared_task
def delete_expired_sign_in_data() -> None:
    now = get_now()
    statements = [
        delete(SignInQuota).where(
            SignInQuota.local_date < get_local_date(now), SignInQuota.resend_at <= now
        ),
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(UserSession).where(UserSession.last_used_at <= now - REFRESH_TOKEN_LIFETIME),
    ]
    for statement in statements:
        db.session.execute(statement)
        db.session.commit()
