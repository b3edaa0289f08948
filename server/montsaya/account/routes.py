from montsaya.account.deletion import delete_account
from montsaya.account.tasks import purge_account
from montsaya.api import Blueprint
from montsaya.auth.guards import load_current_user, require_user
from montsaya.background import enqueue

blueprint = Blueprint("account", __name__)


@blueprint.delete("/account")
@require_user
@blueprint.response(204)
def delete_own_account() -> None:
    """Revoke every token and release the phone number now, and purge the data in the background."""
    user = load_current_user()
    delete_account(user)
    enqueue(purge_account, str(user.id))
