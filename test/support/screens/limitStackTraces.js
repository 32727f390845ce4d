// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
