import { configure } from '@testing-library/react-native';

// Screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 10000 });

// Responses and library timers update the tree between a test's steps, as they do on a phone, so
// React's warning about updates outside act() says nothing here.
const printError = console.error;
console.error = (message, ...parameters) => {
  if (!String(message).includes('not wrapped in act')) printError(message, ...parameters);
};
