// Dev code joins the app and the server, and React Native's timer types would hide Node's.
// The last declaration wins, so React Native is imported first.
import 'react-native';

declare global {
  function setTimeout(callback: () => void, ms: number): NodeJS.Timeout;
  function setInterval(callback: () => void, ms: number): NodeJS.Timeout;
}
