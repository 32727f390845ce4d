// These suites share one server process, which the last one stops.
import './deployment.suites/builtServer';
import './deployment.suites/suspensions';
import './deployment.suites/commandLine';
import './deployment.suites/shutdown';
