/* biome-ignore-all lint/complexity/noImportantStyles: overrides libraries' inline styles */

/* Breaks Korean lines between words, as the app does on iOS. */
#root {
  word-break: keep-all;
}

/* A covered screen keeps its size on a phone. At size 0, FlashList renders every row. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Unlike a phone, a browser scrolls `overflow: hidden` to reveal a focused input. */
#root [role="dialog"] > div {
  overflow: clip !important;
}

.preview-layout,
.second-tab,
.system-overlay {
  font:
    14px / 1.4 system-ui,
    sans-serif;
  color: #f7f1ec;
}

.preview-layout,
.second-tab {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  background: #202024;
}

.preview-layout {
  --frame-height: min(844px, 100vh - 52px);
  gap: 40px;
}

.preview-layout iframe {
  box-sizing: content-box;
  width: 390px;
  height: var(--frame-height);
  border: 10px solid #3a3a40;
  border-radius: 36px;
  background: #000;
}

.second-tab {
  flex-direction: column;
  gap: 12px;
  padding: 32px;
  text-align: center;
}

.panel {
  display: flex;
  flex-direction: column;
  width: 430px;
  height: var(--frame-height);
}

:is(.panel, .second-tab) h1 {
  margin: 0;
  font-size: 20px;
  font-weight: 700;
}

:is(.panel, .second-tab) :is(p, span) {
  margin: 0;
  font-weight: 400;
  color: #b5b1b0;
}

:is(.panel, .second-tab) button {
  padding: 7px 11px;
  border: 0;
  border-radius: 16px;
  background: #38383e;
  color: #ffa862;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 16px;
  padding-top: 14px;
  border-top: 1px solid #38383e;
}

.panel h2 {
  display: flex;
  justify-content: space-between;
  width: 100%;
  margin: 0 0 2px;
  font-size: 14px;
  font-weight: 600;
}

.panel ol {
  margin: 4px 0 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  color-scheme: dark;
}

.panel li {
  padding: 6px 0;
  white-space: pre-line;
}

.panel li span {
  display: block;
  font-size: 12px;
}

.system-overlay {
  position: fixed;
  top: 8px;
  right: 8px;
  left: 8px;
  z-index: 1000000;
  display: grid;
  gap: 6px;
}

.banner {
  display: flex;
  border-radius: 18px;
  background: #38383e;
  box-shadow: 0 8px 24px rgb(0 0 0 / 40%);
}

.banner > * {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.banner-content {
  display: grid;
  flex: 1;
  text-align: left;
  white-space: pre-line;
}
