.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 28px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px 0;
  overflow: auto;
  background: #282438;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  max-width: 100vw;
  max-height: calc(100vh - 32px);
  overflow: hidden;
  border-radius: 28px;
  color-scheme: light dark;
}

/* A phone shows no permanent scroll bar, and the app draws its own focus state for a field. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea, [tabindex='-1']) {
  outline: none;
}

.picker {
  padding: 12px;
  border: 1px solid light-dark(#6a5fb8, #7468c8);
  border-radius: 5px;
  background: transparent;
  color: light-dark(#140a55, #e6e1ff);
  font: 18px Oxanium_400Regular;
}

.controls {
  width: min(700px, 100vw - 32px);
  column-width: 290px;
  column-gap: 24px;
  color: #e6e1ff;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}

.controls section {
  padding-bottom: 16px;
  break-inside: avoid;
}

.controls h2 {
  margin: 0 0 6px;
  color: #a79edf;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 4px 0;
}

.controls :is(button, input, select) {
  box-sizing: border-box;
  padding: 5px 8px;
  border: 1px solid #7468c8;
  border-radius: 5px;
  background: #1c1550;
  color: inherit;
  font: inherit;
}

.controls :is(input, select) {
  width: 188px;
}

.controls button {
  margin: 0 4px 4px 0;
  cursor: pointer;
  text-align: left;
}

.controls ul {
  max-height: 150px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}

.controls output {
  display: block;
  max-height: 90px;
  overflow: auto;
  color: #6ff0b4;
  font-family: monospace;
}

/* A covered screen keeps its size on a phone. At zero size, a list would mount all of its rows. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a phone-sized window the app fills the window, and the controls follow below it. */
@media (max-width: 450px) {
  .preview {
    padding: 0;
  }

  .phone {
    max-height: 100vh;
    border-radius: 0;
  }
}
