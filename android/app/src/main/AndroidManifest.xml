<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
    <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
    <uses-permission android:name="android.permission.CAMERA" />
    <!-- react-native-fs asks for this, but the app keeps to its own folder. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />

    <uses-feature android:name="android.hardware.camera" android:required="false" />
    <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
    <uses-feature android:name="android.hardware.location" android:required="false" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:theme="@style/AppTheme"
      android:networkSecurityConfig="@xml/network_security_config"
      android:supportsRtl="true">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <data android:scheme="content" />
            <data android:mimeType="application/vnd.google-earth.kml+xml" />
            <data android:mimeType="application/vnd.google-earth.kmz" />
            <data android:mimeType="application/gpx+xml" />
            <data android:mimeType="application/gpx" />
            <data android:mimeType="application/geo+json" />
            <data android:mimeType="application/vnd.geo+json" />
            <data android:mimeType="text/csv" />
            <data android:mimeType="text/comma-separated-values" />
            <data android:mimeType="application/csv" />
            <data android:mimeType="application/geopackage+sqlite3" />
            <!-- What mail and Files call the same files. An address seldom shows a file's ending. -->
            <data android:mimeType="application/octet-stream" />
            <data android:mimeType="application/json" />
            <data android:mimeType="application/xml" />
            <data android:mimeType="text/xml" />
            <data android:mimeType="text/plain" />
            <data android:mimeType="application/zip" />
            <data android:mimeType="application/vnd.sqlite3" />
            <data android:mimeType="application/x-sqlite3" />
            <data android:mimeType="application/vnd.ms-excel" />
        </intent-filter>
      </activity>
    </application>
</manifest>
