import { createRoot } from 'react-dom/client';
import { startPhone } from './phone';
import { Workbench } from './workbench';
import './preview.css';

const MIN_WORKBENCH_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// The workbench loads this same page into a phone-sized iframe, so that the
// app's window, sheets and dialogs have the size of a phone.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  root.render(startPhone());
}
