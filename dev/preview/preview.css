@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A small phone has a home button and no notch. */
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

body :not([style*='Ionicons']) {
  font-family:
    Inter,
    system-ui,
    -apple-system,
    sans-serif !important;
}

/* A phone draws no focus ring around a text field, and no scroll bar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A browser scrolls `overflow: hidden` to reveal a focused field, which lifts a sheet off the screen's edge. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* react-native-web ignores `thumbColor` while a Switch is on, and paints the thumb teal. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body:has(.system-bars) > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Inverting what lies below keeps the bars visible on any screen. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 24px 0 30px;
  font-size: 15px;
  font-weight: 600;
}

.status-bar time {
  flex: 1;
}

/* Generated content, so that a test's search for a time never matches it. */
.status-bar time::before {
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
