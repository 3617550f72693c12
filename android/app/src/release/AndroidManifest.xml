<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit declares this. Without it, no code in the app can open a network connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
