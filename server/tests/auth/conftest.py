import pytest

from tests.support.sign_in import MailSignIn


@pytest.fixture
def mail_sign_in(app, mail_sender):
    return MailSignIn(app, mail_sender)
