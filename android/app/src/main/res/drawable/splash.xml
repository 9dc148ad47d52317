<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/mark" android:gravity="center" android:width="112dp" android:height="112dp" />
</layer-list>
