appId: app.quoterom
---
# Saves COUNT highlights into the last created book. The image quotes Thoreau's Walden (1854).
- addMedia:
    - ../images/page.png
- runFlow: choose-photo.yaml
- repeat:
    times: ${COUNT}
    commands:
      - tapOn: { id: save-page-button }
      - assertVisible: { id: toast }
      - waitForAnimationToEnd
- assertVisible: ${COUNT} saved
- tapOn: { id: done-button }
- tapOn: { id: library-tab }
