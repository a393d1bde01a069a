import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../styles/colors';

const START = { x: 0, y: 0.2 };
const END = { x: 1, y: 0.8 };

/** A view filled from left to right with the gradient `name`. */
export function Gradient({ name = 'primary', ...props }) {
  return <LinearGradient colors={gradients[name]} start={START} end={END} {...props} />;
}
