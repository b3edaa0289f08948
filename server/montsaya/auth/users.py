from sqlalchemy.dialects.postgresql import insert

from montsaya.auth.models import Language, Role, User
from montsaya.auth.signals import role_changed
from montsaya.extensions import db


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
