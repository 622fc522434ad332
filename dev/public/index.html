<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        flex-direction: column;
        overflow: hidden;
        background: #f6fdff;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
      }
      #print-frame {
        position: fixed;
        width: 0;
        height: 0;
        border: 0;
        visibility: hidden;
      }

      /* Above the app's dialogs, as a phone's notifications are. */
      .tray {
        z-index: 10000;
        flex: none;
        max-height: 35%;
        overflow-y: auto;
        background: #0d2f52;
      }
      .notice {
        display: flex;
        align-items: center;
        gap: 8px;
        box-sizing: border-box;
        max-width: 640px;
        margin: 0 auto;
        padding: 8px 4px 8px 16px;
        color: #fff;
        font:
          0.8125rem/1.35 system-ui,
          sans-serif;
      }
      .notice p {
        flex: 1;
        min-width: 0;
        margin: 0;
        padding-left: 12px;
        border-left: 4px solid #43cea2;
        overflow-wrap: anywhere;
      }
      .notice strong {
        display: block;
        font-size: 1.0625rem;
        letter-spacing: 0.02em;
        user-select: all;
      }
      .notice span {
        color: #cfe3f2;
      }
      .notice button {
        display: grid;
        place-items: center;
        min-width: 44px;
        min-height: 44px;
        padding: 0;
        border: 0;
        border-radius: 12px;
        background: none;
        color: inherit;
        font:
          700 0.9375rem system-ui,
          sans-serif;
        cursor: pointer;
      }
      .notice button:active {
        opacity: 0.7;
      }
      .notice .open {
        padding: 0 16px;
        background: #43cea2;
        color: #0d2f52;
      }
    </style>
  </head>
  <body>
    <noscript>Forewhisker needs JavaScript.</noscript>
    <aside id="alerts" class="tray" aria-label="Phone alerts"></aside>
    <div id="root"></div>
    <aside id="dev-notices" class="tray" aria-label="Developer messages"></aside>
    <template id="notice">
      <div class="notice">
        <p><strong></strong> <span></span></p>
        <button type="button" class="open">Open</button>
        <button type="button" aria-label="Dismiss">
          <svg width="14" height="14" viewBox="0 0 14 14" aria-hidden="true">
            <path
              d="M1 1l12 12M13 1L1 13"
              stroke="currentColor"
              stroke-width="2"
              stroke-linecap="round"
            />
          </svg>
        </button>
      </div>
    </template>
  </body>
</html>
