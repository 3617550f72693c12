appId: app.quoterom
name: 'Check 2: create a book'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- assertVisible: { id: book-row }
