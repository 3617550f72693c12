appId: app.quoterom
name: 'Check 6: no text'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- addMedia:
    - images/blank-wall.png
- runFlow: steps/choose-photo.yaml
- assertVisible: .*NO TEXT DETECTED.*
- tapOn: { id: retake-button }
- tapOn: { id: library-tab }
- assertVisible: Walden, H. Thoreau, 0 highlights.*
