#simulator aside {
  padding: 20px 16px;
  background: var(--surface);
  color: var(--foreground);
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

#simulator h2 {
  font-size: 19px;
  font-weight: 700;
}

#simulator h3 {
  margin: 18px 0 6px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

#simulator p {
  margin-top: 6px;
  color: var(--muted);
}

#simulator section {
  min-height: 44px;
  padding: 11px 14px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--field);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#simulator section:empty::before {
  content: "Empty";
  color: var(--muted);
}

#simulator .bubble {
  border-radius: 22px;
  background: var(--bubble);
  text-align: center;
}

#simulator label {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
  cursor: pointer;
}

#simulator input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

/* Covers the label, because a click on a label would focus its checkbox. */
#simulator input::after {
  content: "";
  position: absolute;
  inset: 0;
  cursor: pointer;
}

#simulator dl > div {
  display: grid;
  grid-template-columns: 62px 1fr;
  font-size: 12px;
  line-height: 24px;
}

#simulator code {
  color: var(--accent);
  font-size: 11px;
  user-select: all;
}
