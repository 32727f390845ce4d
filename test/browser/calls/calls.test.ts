// These suites share one rig and two phones. Each continues from the one before it.
import './calls.suites/refusals';
import './calls.suites/appCalls';
import './calls.suites/outsideCalls';
