// These suites share one server, carrier and phone.
import './conversations.suites/sending';
import './conversations.suites/receiving';
import './conversations.suites/screening';
