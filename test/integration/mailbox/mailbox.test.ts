// These suites share one server and two phones.
import './mailbox.suites/receiving';
import './mailbox.suites/organising';
import './mailbox.suites/sending';
import './mailbox.suites/internalMail';
