// These suites share one server.
import './ownership.suites/keys';
import './ownership.suites/restore';
import './ownership.suites/revocation';
import './ownership.suites/accountDeletion';
import './ownership.suites/serverChoice';
