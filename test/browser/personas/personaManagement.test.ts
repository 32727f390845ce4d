// These suites share one rig and one phone.
import './personaManagement.suites/personas';
import './personaManagement.suites/numbers';
import './personaManagement.suites/addresses';
import './personaManagement.suites/navigation';
import './personaManagement.suites/keychain';
