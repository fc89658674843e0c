/* React Native's defaults. `:where` lets any style of a component override them. */
:where(.box, .text) {
  box-sizing: border-box;
  flex-shrink: 0;
  min-width: 0;
  min-height: 0;
  margin: 0;
  border: 0 solid;
}

:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  align-content: flex-start;
}

:where(.text) {
  display: inline;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: start;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  overflow: hidden;
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

:where(.icon) {
  flex-shrink: 0;
  font: 1em MaterialDesignIcons;
  text-align: start;
  -webkit-user-select: none;
  user-select: none;
}

:where(.touchable) {
  align-items: stretch;
  padding: 0;
  background: none;
  /* Groups clip their rows, so the focus ring is drawn inside. */
  outline-offset: -2px;
  touch-action: manipulation;
}

.touchable:enabled {
  cursor: pointer;
}

@media (hover: hover) {
  .highlight:enabled:hover {
    background-color: var(--hovered) !important;
  }
}

.highlight:enabled:active {
  background-color: var(--pressed) !important;
}

.fade:enabled:active {
  opacity: 0.6;
}
