from sqlalchemy.orm import Session

from tests.support.api import Client, generate_email
from tickmark.accounts.authentication import create_auth_session, encode_token
from tickmark.accounts.models import User


def insert_user(http, engine, settings):
    """Insert a signed-in user with a confirmed address, which is faster than signing up."""
    user = User(email=generate_email(), display_name="Asha Rao", email_verified=True)
    with Session(engine) as session, session.begin():
        token = encode_token(create_auth_session(session, user), settings)
        return Client(http, {"token": token, "user": {"id": str(user.id), "email": user.email}})
