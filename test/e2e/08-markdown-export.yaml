appId: app.quoterom
name: 'Check 8: Markdown export reaches the share sheet'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- runFlow:
    file: steps/save-pages.yaml
    env: { COUNT: 2 }
- tapOn: { id: book-row }
- tapOn: { id: export-book-button }
- assertVisible: Walden - H. Thoreau.*
