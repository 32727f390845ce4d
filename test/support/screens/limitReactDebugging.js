// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// Where this method exists, React records every render and effect for a profiler.
console.timeStamp = undefined;
