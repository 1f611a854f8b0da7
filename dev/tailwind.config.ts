// NativeWind runs the Tailwind CLI, which reads this file from the working directory.
export { default } from '../tailwind.config';
