import { cleanup, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The library's own cleanup yields first, and a pending timer then updates state outside act().
afterEach(cleanup);
