.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100%;
  background: light-dark(#dfe5ee, #05080f);
  color: light-dark(#0f172a, #f1f5f9);
  color-scheme: light dark;
  font-size: 13px;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 36px);
  border: 10px solid #1e293b;
  border-radius: 52px;
}

.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 380px;
  height: min(864px, 100% - 16px);
  overflow-y: auto;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: light-dark(#fff, #151e2e);
}

.panel h2,
.panel p {
  margin: 0;
}

.panel h2 {
  font-size: 14px;
}

.panel label,
.panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel label > :last-child {
  max-width: 220px;
  margin-left: auto;
}

.panel button,
.panel select {
  padding: 5px 9px;
  border: 1px solid light-dark(#cbd5e1, #334155);
  border-radius: 8px;
  background: light-dark(#f8fafc, #0f172a);
  font-size: inherit;
}

.panel button:enabled,
.panel summary {
  cursor: pointer;
}

.panel .hint {
  color: light-dark(#475569, #a3b1c6);
}

.panel pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
